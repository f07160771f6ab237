import { days, minutes, say, type TownSpace } from "./shapes";

export const river: TownSpace = {
  name: "River and Parks",
  description: "Floods, trees, allotments, dogs, and whether it is safe to swim.",
  organiser: "elsa",
  proposals: [
    {
      by: "elsa",
      ago: days(6),
      openFor: days(21),
      title: "A flood wall, or room for the river?",
      body: "The wall costs €9 million and protects the centre, but raises the water at Eastbank by about 15 cm.\n\nThe meadows cost €4 million, plus a yearly payment to five farms whose fields would flood about one winter in four. They protect both banks, a little less well.",
      votes: {
        "Build the wall": 4,
        "Pay the farms and flood the meadows": 9,
        "A lower wall and half the meadows": 5,
      },
    },
  ],
  posts: [
    {
      by: "elsa",
      ago: days(12, 4),
      reactions: [7, 0, 19, 4],
      savedBy: "noor",
      text: "A hundred-year flood does not come once a century. It has a 1% chance every year, which is 26% over a thirty-year mortgage. Having had one in 2021 buys us nothing. You can look up your street here: https://example.org/wexmouth/flood-map",
    },
    {
      by: "bridget",
      ago: days(10, 4),
      reactions: [13, 2, 11, 2],
      text: "“Letting the river use its natural flood plain” means my lower fields. I am not saying no. But after a week under water the grass is dead until June, and I buy feed for 120 cows. If the town wants my land as its spare bath, it can rent it like anything else.",
      thread: [
        say(
          "elsa",
          "It should. Even a generous rent is a fraction of the wall.",
          say(
            "bridget",
            "For how long, though? A council can promise four years. A herd takes twenty.",
            say(
              "farah",
              "An easement with an indexed payment would bind their successors. I can show you one.",
            ),
            say("bridget", "Bring boots."),
          ),
        ),
        say(
          "paolo",
          "I had a metre of water in the café. Forgive me if I want something made of concrete.",
        ),
      ],
    },
    {
      by: "sunniva",
      ago: days(8, 4),
      reactions: [18, 0, 4, 5],
      firstDraft:
        "The overflow by the rowing club ran for 41 hours last month. I only know because I asked in writing. Put a light on it: red when it has run in the last two days.",
      text: "The sewer overflow by the rowing club ran for 61 hours last month. I only know because I asked in writing. Put a light on it: red when it has run in the last two days.",
    },
    {
      by: "hattie",
      ago: days(6, 7),
      reactions: [10, 7, 1, 0],
      text: "The unmown verges are not neglect. I counted 23 kinds of flower on Ferry Road last summer, and one orchid.",
      thread: [
        say(
          "tariq",
          "And at the Ferry Road junction I counted no cyclists, because I couldn't see them.",
          say("hattie", "Mow the corners, then. The orchid is on the straight."),
        ),
        say(
          "ruth",
          "A mown strip along the edge makes it look intended. That is all most people want.",
        ),
      ],
    },
    {
      by: "marek",
      ago: days(5, 5),
      reactions: [8, 13, 0, 0],
      text: "Dogs should be on a lead in every park, all the time. Yes, I know that yours is friendly.",
    },
    {
      by: "jonas",
      ago: days(3, 9),
      reactions: [6, 6, 4, 0],
      text: "Ich bin für die Windräder am Nordhang, obwohl ich sie vom Küchenfenster aus sehen werde. Aber wer sie sieht, sollte auch den billigeren Strom bekommen. Dann wäre die Bürgerversammlung nach zehn Minuten vorbei.",
    },
    {
      by: "sam",
      ago: days(1, 6),
      reactions: [14, 1, 5, 0],
      text: "The town planted 500 trees last spring, with a photographer. I walked the rows on Sunday and about 190 are alive. Next time plant 200 and buy a hose.",
    },
    {
      by: "sunniva",
      ago: minutes(12),
      reactions: [1, 0, 0, 2],
      text: "River report: 5 degrees, clear to the knee, one heron, no overflow since Sunday. Come on in.",
    },
  ],
};
