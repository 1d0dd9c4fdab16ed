import { spawnPreview } from "./server/previewProcess";

spawnPreview(Number(process.env.PORT ?? 8081), "inherit").on("exit", (exitCode) => {
  process.exitCode = exitCode ?? 0;
});
