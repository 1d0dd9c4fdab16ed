import { ScreenLayout } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";

export function EditItemScreen() {
  return (
    <ScreenLayout>
      <TitleBar title="EditItem" />
    </ScreenLayout>
  );
}
