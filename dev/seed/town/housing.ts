import { days, minutes, say, type TownSpace } from "./shapes";

export const housing: TownSpace = {
  name: "Housing",
  description:
    "Rents, planning and the Ropeworks site. Tenants, owners, builders and landlords are all neighbours here.",
  organiser: "priya",
  proposals: [
    {
      by: "priya",
      ago: days(4),
      openFor: days(6),
      title: "What should be built at the Ropeworks?",
      body: "The consultation ends next week. We will send in the full result, minority votes included.\n\nAll three schemes keep the chimney.",
      votes: {
        "Seven storeys: 220 homes, 66 at low rent": 8,
        "Four storeys: 130 homes, 20 at low rent": 5,
        "Convert the sheds: 45 homes": 3,
        "Nothing until the school is enlarged": 1,
      },
    },
  ],
  posts: [
    {
      by: "priya",
      ago: days(13, 1),
      reactions: [20, 4, 3, 0],
      text: "Viewed a one-bedroom flat today with 31 other people. We queued on the stairs like a sad little parade. Last year this town gained 410 jobs and 58 homes, and I don't think the rest needs much explaining.",
      thread: [
        say(
          "dora",
          "I am sorry, truly. But the last time we built in a hurry we got Harbour Court, and we pulled it down after thirty years.",
          say(
            "priya",
            "People lived in it for those thirty years, though. I would take Harbour Court tomorrow.",
            say(
              "ruth",
              "I did live in it. It was damp and ugly, and it was the first front door I ever had to myself.",
            ),
          ),
        ),
        say(
          "rafael",
          "I have had permission pending for nine flats since the spring before last. I could have built them twice.",
        ),
      ],
    },
    {
      by: "dora",
      ago: days(11, 8),
      reactions: [10, 11, 4, 1],
      text: "I am called a NIMBY about once a week, so let me say what I am for. Four storeys, brick, doors on the street, all over town, my own road included. The Old Town is denser than any tower we have built. I object to seven storeys at the Ropeworks because it is bad, not because it is near.",
      thread: [
        say(
          "fern",
          "She is right about the density, and it surprises everyone. But the Old Town would be illegal today: no parking, and the streets are too narrow.",
          say("dora", "Then let us make it legal."),
          say("priya", "I would sign that. Dora, are we about to agree on something?"),
        ),
        {
          ...say("marek", "Funny how the bad ones always turn out to be the near ones."),
          label: "sarcasm",
        },
      ],
    },
    {
      by: "farah",
      ago: days(9, 3),
      reactions: [6, 0, 8, 15],
      savedBy: "noor",
      text: "A notice to quit is not an eviction. You do not have to leave on the date in the letter, and about a third of the notices I see are invalid. Bring yours to the law centre before you pack. Tuesdays, free, no appointment: https://example.org/law-centre/notices",
    },
    {
      by: "colm",
      ago: days(8, 9),
      reactions: [7, 12, 6, 0],
      text: "I let two flats and haven't raised either rent in four years. If a rent cap comes in, I will have to raise them by the maximum every year, because I could never catch up later. I doubt I am the only one. Be careful what you ask for.",
      thread: [
        say(
          "farah",
          "I believe you. My clients' landlords are not you. One of them got a rise of 38% by text message.",
          say(
            "colm",
            "Then ban the 38% and leave room under it. A cap at ten wouldn't change what I do. A cap at two would.",
            say(
              "farah",
              "Ten would have kept five families I know in their homes. I would take it as a start.",
            ),
          ),
        ),
        say(
          "yuki",
          "Most studies find both things: sitting tenants gain, and fewer flats are offered later. It is a choice about whom to help.",
        ),
      ],
    },
    {
      by: "rafael",
      ago: days(6, 4),
      reactions: [9, 1, 14, 2],
      text: "What a €290,000 flat costs me to build:\n\nLand 52\nMaterials and wages 158\nThe parking space you require 27\nFees and surveys 16\nInterest while I wait 14\nMe, if nothing goes wrong 23\n\nYou can have two of those lines for free by changing a rule.",
    },
    {
      by: "carmen",
      ago: days(4, 7),
      reactions: [12, 1, 9, 1],
      text: "Cuido a seis viudas que viven solas en casas de cuatro dormitorios. Todas se mudarían a un piso con ascensor si lo hubiera en su misma calle. No quieren irse del barrio, quieren dejar de subir escaleras.",
    },
    {
      by: "bridget",
      ago: days(3, 2),
      reactions: [5, 14, 3, 0],
      text: "Not every town has to grow. I know how that sounds from someone who has a house. But the school is full, the surgery is full and the sewer overflows when it rains, and I would like one of those fixed before 220 more kitchens are plumbed in.",
      thread: [
        say(
          "noor",
          "The surgery is short of two nurses because they couldn't find anywhere to live. It goes round in a circle.",
          say("bridget", "That I didn't know. It doesn't mend the sewer, but I didn't know it."),
        ),
      ],
    },
    {
      by: "fern",
      ago: 20,
      reactions: [11, 0, 10, 3],
      text: "How to read an architect's picture: find the sun. In the Ropeworks brochure it shines from the north, so that the courtyard is lit. Ask for the shadow study for 21 December. They have one.",
    },
    {
      by: "priya",
      ago: minutes(48),
      reactions: [9, 1, 0, 3],
      text: "@{dora} and I have written a joint letter asking the council to allow four storeys with no parking minimum on every street in town. We still disagree completely about the Ropeworks. There was cake.",
    },
  ],
};
