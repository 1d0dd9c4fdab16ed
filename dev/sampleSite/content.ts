import type { SceneName } from "./illustrations";

export type SampleArticle = {
  slug: string;
  title: string;
  scene: SceneName;
  ageHours: number;
  paragraphs: string[];
  isVideo?: boolean;
};

export type SampleSite = {
  host: string;
  name: string;
  /** The feed of such a site carries only each article's first paragraph. */
  isSummaryOnly?: boolean;
  articles: SampleArticle[];
};

export const SAMPLE_SITES: SampleSite[] = [
  {
    host: "slowroutes.example",
    name: "Slow Routes",
    articles: [
      {
        slug: "night-train",
        title: "The quiet return of the night train",
        scene: "train",
        ageHours: 3,
        paragraphs: [
          "By the time the suburbs thin out, somebody has already folded down the beds. You hang up your coat, find the reading lamp, and notice that there is nothing else to do until morning.",
          "For twenty years these trains were disappearing. Flights were cheaper, the carriages were old, and every winter timetable lost another route. Then passengers began to ask for them again, and the railways found that they had sold the carriages for scrap.",
          "The arithmetic is kinder than it looks. A flight of ninety minutes takes five hours from door to door, and every one of them is an hour awake. The sleeper takes twelve, but you spend eight of those unconscious, and it replaces a night in a hotel.",
          "There are things to learn. The lower berth sways less. The compartments in the middle of the carriage are furthest from the wheels. Supper is better bought at the station, and earplugs weigh nothing.",
          "Around three, the train stands for a long while in a yard whose name you will never know. Half of it is uncoupled and sent toward another sea. A lantern passes the window, the floor gives one small shudder, and you are moving again.",
          "What stays with you is the arrival. The blind goes up on different roofs and different light, a tray appears with coffee, and you step into the middle of a city that is only just opening its shutters.",
        ],
      },
      {
        slug: "ferries",
        title: "Ferries that still take foot passengers",
        scene: "ferry",
        ageHours: 28,
        paragraphs: [
          "Most large ports were rebuilt around lorries, but the small crossings still expect you to walk aboard. Their terminals are a bench, a timetable and a rope.",
          "Look for the routes that carry schoolchildren and the post. They run all winter, they wait for the connecting bus, and the fare has rarely been reviewed by anyone ambitious.",
          "Stand on the side away from the wind, and keep a day in hand. A cancelled sailing is not a failure of the plan. On an island, it is how you get to know the people in the shop.",
        ],
      },
      {
        slug: "crossing-video",
        title: "The morning crossing, filmed from the deck",
        scene: "ferry",
        ageHours: 120,
        isVideo: true,
        paragraphs: ["Twelve minutes of open water, with no commentary."],
      },
      {
        slug: "tide-tables",
        title: "How to read a tide table",
        scene: "mountains",
        ageHours: 75,
        paragraphs: [
          "A tide table gives four times and four heights for each day. The times tell you when the water turns, and the difference between the heights tells you how fast it will move.",
          "The sea does not rise evenly. Half of the whole range arrives in the middle two hours, which is why a causeway that looked safe over lunch is gone before the coffee.",
          "Set out on a falling tide, check whether the table allows for summer time, and ask someone local. A strong wind from the sea can bring the water in well ahead of the printed minute.",
        ],
      },
    ],
  },
  {
    host: "smallkitchen.example",
    name: "Small Kitchen",
    isSummaryOnly: true,
    articles: [
      {
        slug: "one-pot",
        title: "One pot of beans, three suppers",
        scene: "pot",
        ageHours: 5,
        paragraphs: [
          "Soak a whole bag on Sunday and simmer it with an onion, two bay leaves and a generous spoon of salt. That is all the real cooking you will do until Thursday.",
          "On Monday, eat them in their own broth with olive oil and a handful of greens. On Tuesday, add tomatoes and smoked paprika, and let the pot bubble until a spoon leaves a trail.",
          "By Wednesday there is a cupful left, thick as porridge. Fry it with garlic, spread it on toast, and put something sharp on top. Most people agree that this is the supper the other two were for.",
        ],
      },
      {
        slug: "slow-bread",
        title: "A loaf that fits around your day",
        scene: "bread",
        ageHours: 52,
        paragraphs: [
          "Most bread recipes assume that you are at home all day. This one needs five minutes in the evening, a shelf in the fridge, and an oven whenever you next have an hour.",
          "Stir flour, water, salt and a pinch of yeast until nothing is dry. The cold slows the yeast far more than it slows the flavour, so the dough improves for three days while you ignore it.",
          "Bake it in a covered pot, as hot as the oven goes, and take the lid off for the last quarter of an hour. Then comes the only difficult step, which is leaving it alone until it has cooled.",
        ],
      },
    ],
  },
  {
    host: "fieldnotes.example",
    name: "Field Notes",
    articles: [
      {
        slug: "hedgerows",
        title: "A hedgerow in January",
        scene: "hedgerow",
        ageHours: 2,
        paragraphs: [
          "With the leaves down, a hedge shows how it was made. The oldest stems lie almost flat, where someone cut them half through and bent them over a lifetime ago.",
          "Winter is also when it earns its keep. Thrushes work along the haws, wrens roost by the dozen in one old nest, and the ground on the sheltered side stays soft through a week of frost.",
          "Walk thirty paces and count the kinds of shrub. The old rule allows a century for each. Historians doubt the sum, but nobody disputes that it makes you look more closely.",
        ],
      },
      {
        slug: "swifts",
        title: "An evening spent counting swifts",
        scene: "swifts",
        ageHours: 31,
        paragraphs: [
          "The survey asks for one warm evening and one street. You stand where you can see the eaves, and you write down every bird that flies lower than the chimneys.",
          "High birds could be from anywhere, but low, screaming parties live here. Sooner or later one of them folds its wings at full speed and vanishes into a gap that you had taken for a shadow.",
          "That gap goes on the map. When the roof is next repaired, the builders will be asked to leave it, and a bird that has not landed for ten months will find its door where it was.",
        ],
      },
    ],
  },
];
