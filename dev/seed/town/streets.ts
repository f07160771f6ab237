import { days, minutes, say, type TownSpace } from "./shapes";

export const streets: TownSpace = {
  name: "Streets and Transit",
  description:
    "Buses, bikes, parking and pavements. Everyone here has somewhere to be, so say how you get there and what is in the way.",
  organiser: "mara",
  proposals: [
    {
      by: "mara",
      ago: days(12),
      openFor: days(7),
      title: "Close Market Street to cars on Saturdays",
      body: "From 9 to 5, for six months. Deliveries before 9, and disabled badge holders at any time.\n\nWe would ask the council to count footfall and to collect takings from any shop that is willing, before and after, and to publish both.",
      votes: { "Yes, for six months": 12, "Only in summer": 5, No: 4 },
    },
    {
      by: "hamid",
      ago: days(2, 3),
      openFor: days(9),
      title: "Which night service should we ask for?",
      body: "The operator will price one option for next year's contract, and only one. All three cost roughly €190,000 a year.",
      votes: {
        "The 7, hourly, every night": 7,
        "Three routes, Friday and Saturday only": 2,
        "Shared taxis at a bus fare": 5,
      },
    },
  ],
  posts: [
    {
      by: "mara",
      ago: days(13, 5),
      reactions: [14, 3, 11, 2],
      savedBy: "noor",
      text: "I stood on Market Street for three Saturdays and asked 612 shoppers how they had come.\n\nOn foot 44%, bus 21%, car 24%, bike 11%.\n\nThen I asked 19 shopkeepers to guess. Their average guess for cars was 58%. The sheets are here: https://example.org/wexmouth/market-street-count",
      thread: [
        say(
          "gus",
          "Nobody carries a bag of cement home on the bus. Count what they spend, not how many they are.",
          say(
            "mara",
            "Fair. I did ask. Drivers spent the most per visit, and walkers came three times as often.",
            say("gus", "For coffee, maybe. Nobody needs a ladder three times as often."),
            say(
              "mara",
              "Then your shop may really be the exception, and the plan should have a loading bay at your door.",
            ),
          ),
        ),
        say(
          "yuki",
          "Three dry Saturdays? I would like to see a wet Tuesday before I believed the 11%.",
          say(
            "mara",
            "Two dry, one drizzle. Bring an umbrella on Tuesday and we will both find out.",
          ),
        ),
        say("paolo", "I guessed 60. I am a little embarrassed, and I would like two more tables."),
      ],
    },
    {
      by: "dmitri",
      ago: days(12, 2),
      reactions: [17, 0, 6, 1],
      text: "Every drawing of the new Market Street has trees, a child with a balloon and no van. Everything in those shops arrived in a van. Draw the van.",
    },
    {
      by: "anil",
      ago: days(10, 7),
      reactions: [19, 0, 7, 6],
      text: "Station to town hall is 900 metres. In my chair it is 1,600, because of four kerbs with no ramp. I have reported each of them every spring since 2022. Before we redesign anything, could we finish the town we have?",
      thread: [
        say("joy", "The same four kerbs, with a pram. The one by the post office is the worst."),
        say(
          "greta",
          "Please send me the reference numbers. I can't promise ramps, but I can promise an answer in public.",
          say("anil", "Sent, all twenty."),
        ),
      ],
    },
    {
      by: "zoe",
      ago: days(9, 6),
      reactions: [9, 12, 3, 0],
      text: "Parking in the centre should cost what the land is worth. A space is 12 square metres. My room is 11, and I pay €520 a month for it. A resident's permit is €60 a year.",
      thread: [
        say(
          "carmen",
          "I visit nine old people a day and I can't do it without the car. At your price I would be paying to go to work.",
          say(
            "zoe",
            "I hadn't thought of carers. I would exempt you, and you would find a space for once.",
          ),
        ),
        {
          ...say(
            "gus",
            "You are a spoiled little idiot who has never done a day's work. Be quiet while the adults talk.",
            say("oskar", "Gus, I am on your side about parking and that was out of order."),
            say("zoe", "I work weekends at the garden centre. The sum is still the sum."),
          ),
          label: "insult",
        },
        say(
          "oskar",
          "Market prices for a scarce good. I never expected to agree with the student union, and yet.",
        ),
      ],
    },
    {
      by: "tariq",
      ago: days(8, 1),
      reactions: [6, 10, 2, 0],
      text: "30 km/h outside schools, of course. 30 km/h on the ring road at midnight teaches people that the signs don't mean anything. Then they ignore the one outside the school.",
    },
    {
      by: "hamid",
      ago: days(6, 9),
      reactions: [15, 1, 12, 4],
      text: "People ask why two number 7s come together. The first is a minute late, so more people are waiting, so it gets later. The one behind finds empty stops and catches up. Nobody is having a tea break. Let people board at both doors and most of it goes away.",
    },
    {
      by: "ines",
      ago: days(5, 3),
      reactions: [11, 1, 1, 2],
      text: "La parada del centro de salud no tiene banco ni techo. Quienes esperan ahí son, por definición, los que peor aguantan de pie. ¿De verdad hace falta un estudio para esto?",
      thread: [
        say(
          "carmen",
          "Yo llevo una silla plegable en el coche para mis señoras. Con eso está todo dicho.",
        ),
      ],
    },
    {
      by: "noor",
      ago: days(2, 8),
      reactions: [21, 2, 6, 5],
      text: "My shift ends at 23:30. The last bus leaves the hospital at 23:22.\n\nThere are forty of us on that shift. I'm not asking for a metro. I'm asking for fifteen minutes.",
      thread: [
        say(
          "hamid",
          "I drive that bus, and it leaves nearly empty. It is timed to meet the 23:41 train, which was withdrawn three years ago.",
          say(
            "noor",
            "So we are missing a bus that is hurrying to meet a train that doesn't exist.",
            say("hamid", "Punctually, though."),
            say("ben", "May I quote both of you in Friday's paper?"),
            say("noor", "Yes, as long as you print the timetable next to it."),
          ),
          say(
            "oskar",
            "Why is this the town's bill? The hospital sets the shifts. It could end them at 23:10 for nothing.",
            say(
              "noor",
              "Handover takes as long as it takes, and the day shift would have to start before the first bus.",
            ),
            say(
              "oskar",
              "Then I withdraw the suggestion. Move the bus. I still oppose a whole night network.",
            ),
          ),
          say(
            "teo",
            "Moving one departure costs about €6,000 a year in driver's hours. It is on page 88 of the contract.",
            say(
              "greta",
              "That is small enough for officers to approve without a vote. I have asked them today.",
            ),
          ),
        ),
        say(
          "tariq",
          "I take six of you home most nights, and even I think you should get your bus.",
        ),
        say(
          "leila",
          "The cleaners finish at midnight. Please don't fix it for the nurses alone.",
          say("noor", "You're right. 00:10 would do for all of us."),
        ),
      ],
    },
    {
      by: "gus",
      ago: 9,
      reactions: [7, 11, 1, 0],
      label: "broadside",
      text: "The Saturday closure is a stupid plan, cooked up by clipboard people who have never met a payroll. If it goes ahead I will remember every one who pushed it, and I will make sure they regret it in May.",
      thread: [
        say("ruth", "May is the election, for anyone who is new here."),
        say("paolo", "I meet a payroll and I want the closure. Come and have a coffee, Gus."),
      ],
    },
    {
      by: "joy",
      ago: 3,
      reactions: [10, 2, 1, 0],
      text: "One pram space per bus means that two mothers who are friends can never go anywhere together. A small thing, but I think about it at every stop.",
    },
    {
      by: "mara",
      ago: minutes(26),
      reactions: [5, 0, 4, 1],
      text: "The wet Tuesday count is in, and @{yuki} was right: bikes fall from 11% to 4%. Cars barely move, though. The cyclists get on the bus.",
      thread: [say("yuki", "Half right, and soaked. A good day for science.")],
    },
  ],
};
