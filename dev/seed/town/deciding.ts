import { days, say, type TownSpace } from "./shapes";

export const deciding: TownSpace = {
  name: "How We Decide",
  description:
    "Elections, lotteries, referendums and meetings that run past eleven. For arguing about how to argue.",
  organiser: "walter",
  proposals: [],
  posts: [
    {
      by: "walter",
      ago: days(13, 7),
      reactions: [15, 2, 12, 1],
      text: "I took the minutes at some 700 public meetings. The same thirty people spoke at nearly all of them. They were retired, they owned their homes and they were free on a Tuesday at seven. Good people, mostly. We called them “the community”.",
      thread: [
        say(
          "dora",
          "As one of the thirty: we also read the papers, which nobody else did. Turning up ought to count for something.",
          say("walter", "For something, yes. It counted for everything."),
        ),
        say(
          "noor",
          "Tuesday at seven I am on the ward. This is the first place where I have ever been asked.",
        ),
      ],
    },
    {
      by: "zoe",
      ago: days(11, 1),
      reactions: [12, 11, 2, 0],
      text: "Votes at sixteen for town elections. At sixteen you still live here, know the bus routes and have a teacher to nag you. At eighteen you are in a strange city and miss your first election, and then it is a habit.",
      thread: [
        say(
          "ruth",
          "I was against this until I read your second sentence. Now I am merely doubtful.",
        ),
        say(
          "colm",
          "We don't let them sign a lease or sit on a jury. Pick one age for being an adult and stick to it.",
          say("zoe", "We let them pay tax."),
        ),
      ],
    },
    {
      by: "tomasz",
      ago: days(9, 8),
      reactions: [8, 9, 7, 0],
      text: "I don't want the town run by lottery, and I say so on an app that is. I can vote out a councillor. What do I do about forty random people who got it wrong and went home?",
      thread: [
        say(
          "walter",
          "Nothing, which is why they can afford to be honest. I would have the lot propose, and the elected decide.",
          say(
            "tomasz",
            "Then they will adopt what they already liked and bury the rest.",
            say(
              "walter",
              "Make them give their reasons in writing. You would be surprised how much that spoils a burial.",
            ),
          ),
        ),
      ],
    },
    {
      by: "ruth",
      ago: days(6, 2),
      reactions: [17, 0, 8, 6],
      text: "I sat on a real jury in 1979. I went in certain and was talked round by a bus conductor. I have tried to remember ever since that being certain felt exactly the same as being right.",
    },
    {
      by: "lucien",
      ago: days(4, 9),
      reactions: [5, 9, 3, 0],
      text: "Le vote obligatoire ? Non merci. Rester chez soi est aussi une opinion, et c’est aux candidats de me donner envie de sortir.",
    },
    {
      by: "yuki",
      ago: days(2, 5),
      reactions: [11, 0, 12, 1],
      text: "The council's survey asked, “Do you support safer, greener streets?” and 91% did. The traders' survey asked, “Do you oppose plans that threaten local shops?” and 88% did. It is the same plan, and I suspect they are the same people.",
    },
    {
      by: "jonas",
      ago: days(1, 1),
      reactions: [9, 2, 4, 0],
      text: "Jeder Ratsbeschluss sollte ein Ablaufdatum haben, wie Milch. Nach fünf Jahren schaut man nach, ob er gewirkt hat. Wenn niemand nachschauen will, war er wohl nicht so wichtig.",
    },
    {
      by: "walter",
      ago: 14,
      reactions: [9, 1, 6, 2],
      text: "A question for the week: what is one local matter on which you have changed your mind, and what did it?",
      thread: [
        say("oskar", "Library fines. A number did it."),
        say("priya", "The Old Town Society. A walk with its chair did it."),
        say(
          "noor",
          "The pool. I thought it was a luxury until I saw who comes to the 7 a.m. session after a hip operation.",
          say("kwame", "May I borrow that for the budget hearing?"),
          say(
            "teo",
            "Somebody should put a figure on that. It might be the cheapest ward we have.",
          ),
        ),
        say("gus", "Nothing yet. I'll let you know."),
      ],
    },
  ],
};
