function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

function drawSky(color: string, sunX: number): string {
  return `<rect width="120" height="80" fill="${color}"/><circle cx="${sunX}" cy="22" r="8" fill="#FDF5DC"/>`;
}

const SCENES = {
  train: `${drawSky("#33466B", 94)}
    ${repeatShape(14, (index) => `<circle cx="${(index * 37) % 120}" cy="${4 + ((index * 11) % 27)}" r=".4" fill="#FDF5DC"/>`)}
    <path d="M0 52 24 28 46 46 64 34 92 52 120 40V80H0Z" fill="#4D648E"/>
    <path d="M0 60H120V80H0Z" fill="#1D2942"/>
    ${repeatShape(6, (index) => `<path d="M${index * 20 + 3} 80v-9a7 7 0 0 1 14 0v9Z" fill="#3C5179"/>`)}
    <path d="M0 49H88q8 0 11 10H0Z" fill="#141D31"/>
    ${repeatShape(11, (index) => `<rect x="${index * 8 + 2}" y="52" width="5" height="3" rx=".6" fill="#F3CE7A"/>`)}`,
  ferry: `${drawSky("#CFE2EE", 24)}
    <path d="M60 50Q80 28 96 40T120 34V52Z" fill="#9DBCCB"/><path d="M0 50H120V80H0Z" fill="#6F9DBE"/>
    <path d="M58 35h5v8h-5Z" fill="#B5533F"/><path d="M44 42H74l5 9H42Z" fill="#FFFCF6"/>
    ${repeatShape(6, (index) => `<circle cx="${index * 4.6 + 48}" cy="46.5" r="1.1" fill="#2F5F86"/>`)}
    <path d="M34 51H90l-7 10H38Z" fill="#1F3B57"/><path d="M0 62q15-5 30-1t30-1 30 0 30-1V80H0Z" fill="#3F739A"/>`,
  bread: `<rect width="120" height="80" fill="#F1DAB8"/><path d="M0 56H120V80H0Z" fill="#B98A5E"/>
    <rect x="20" y="56" width="80" height="7" rx="3.5" fill="#7D5334"/>
    <path d="M30 57C24 22 96 22 90 57Z" fill="#C4803F"/>
    ${repeatShape(4, (index) => `<path d="M${index * 10 + 41} 47q2-8 8-11" stroke="#F9E9C9" stroke-width="2.4" stroke-linecap="round" fill="none"/>`)}`,
  pot: `<rect width="120" height="80" fill="#E9D3C8"/><path d="M0 64H120V80H0Z" fill="#8A5F4D"/>
    ${repeatShape(3, (index) => `<path d="M${index * 10 + 50} 32q-5-5 0-10t0-10" stroke="#FFFCF6" stroke-width="2" stroke-linecap="round" fill="none"/>`)}
    <rect x="29" y="43" width="62" height="4" rx="2" fill="#7E3328"/><path d="M36 38H84V56q0 9-9 9H45q-9 0-9-9Z" fill="#B04A39"/>
    <rect x="34" y="36" width="52" height="4" rx="2" fill="#7E3328"/>`,
  hedgerow: `${drawSky("#DCE6CD", 90)}
    <path d="M0 46Q30 28 62 44T120 40V80H0Z" fill="#A6BE8E"/>
    ${repeatShape(9, (index) => `<circle cx="${index * 15}" cy="${57 - (index % 3) * 2}" r="${7 + (index % 2) * 3}" fill="#5E8253"/>`)}
    <path d="M0 62Q40 54 70 62T120 60V80H0Z" fill="#40623F"/>`,
  swifts: `${drawSky("#F4D2B5", 28)}
    ${repeatShape(6, (index) => `<path d="M${44 + index * 11} ${18 + ((index * 17) % 26)}q4-4 6 0q2-4 6 0q-4-1.500-6 2.500q-2-4-6-2.5" fill="#4A3A4A"/>`)}
    <path d="M0 64 14 52 28 64V58H40V50h4v8H52L66 48 80 60H92V52L106 44 120 54V80H0Z" fill="#7A5A66"/>`,
  mountains: `${drawSky("#C3D7E6", 86)}
    <path d="M0 58 30 24 54 48 74 36 120 62V80H0Z" fill="#7098B8"/><path d="M30 24 38 32 32 31 28 35 22 33Z" fill="#FFFCF6"/>
    <path d="M0 66Q30 54 62 66T120 62V80H0Z" fill="#345B7E"/>`,
};

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

export function drawIllustration(sceneName: SceneName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">${SCENES[sceneName]}</svg>`;
}
