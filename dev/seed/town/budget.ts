import { days, minutes, say, type TownSpace } from "./shapes";

export const budget: TownSpace = {
  name: "Town Budget",
  description:
    "Where Wexmouth's €61 million comes from and where it goes. If you want more of something, say what you would have less of.",
  organiser: "teo",
  proposals: [
    {
      by: "teo",
      ago: days(11),
      openFor: days(10),
      title: "How should the town close its €1.4 million gap?",
      body: "The council votes next month. I will read our result aloud in the three minutes that the public is given, whichever way it goes.",
      votes: {
        "Raise the property tax by 4%": 8,
        "Close the Eastbank pool": 2,
        "Sell the golf course": 8,
        "Spend the reserves": 1,
      },
    },
    {
      by: "mei",
      ago: days(1, 4),
      openFor: days(14),
      title: "Publish every payment over €500",
      body: "Monthly, as a spreadsheet, with the supplier and the purpose. Payments to private people, such as carers and foster parents, would appear without names.",
      votes: { Yes: 9, "Yes, but from €5,000": 4, No: 1 },
    },
  ],
  posts: [
    {
      by: "teo",
      ago: days(13, 9),
      reactions: [8, 1, 17, 9],
      savedBy: "noor",
      text: "The draft budget is 214 pages. Here it is in five paragraphs.\n\nThe town will spend €61 million next year. About €43 million of that is decided before any councillor sits down: care for the old, school buildings, pensions, and interest on the bridge. The law or a contract requires all of it. When someone says that they would cut waste, ask whether they mean this part, because they can't.\n\nThat leaves €18 million for everything you can see from your window: streets, parks, buses, libraries, the pool, the bins. This part has shrunk in each of the last six years. Nobody chose that. Care costs grow by about 6% a year, income by about 3%, and the difference comes out of the only place it can.\n\nThis year the gap is €1.4 million. There are four honest ways to close it. A 4% rise in the property tax costs the middle household €58 a year. Closing the Eastbank pool saves most of it, for good. Selling the golf course covers about three years, once. The reserves cover two, and then we meet the next flood with nothing.\n\nThere is also a dishonest way, which is to put off repairs and call it a saving. We did that with the bridge from 2009 to 2017. The interest is in my first paragraph.\n\nI have a preference, and I'll keep it for the comments. All I ask is that whoever rejects one of the four names another. The whole thing is at https://example.org/wexmouth/budget-draft (start at page 31).",
      thread: [
        say(
          "oskar",
          "There is a fifth way. The town employs 41 more people than it did in 2019, for the same population.",
          say(
            "teo",
            "Thirty-three of them are carers who used to be on an agency's books. It came out cheaper.",
            say("oskar", "And the other eight?"),
            say("teo", "Communications and strategy. You may have those."),
          ),
        ),
        say(
          "ruth",
          "€58 is nothing to some and a week's food to others. I wish the middle household were not the only one we ever heard about.",
        ),
        say(
          "noor",
          "This is the first time I have understood it. Why doesn't the council write it this way?",
          say(
            "walter",
            "Because every sentence that plain has somebody's objection attached. I used to take them out myself.",
          ),
        ),
      ],
    },
    {
      by: "oskar",
      ago: days(11, 4),
      reactions: [9, 13, 4, 0],
      text: "An unpopular view, as usual: the town should not own a golf course, a marina or a wedding venue. Sell all three. I play golf, and there is no reason why a cleaner in Eastbank should be paying for my round.",
      thread: [
        say(
          "elsa",
          "The golf course is also where the river goes in a flood. Sell it with that written into the deed and I don't mind.",
        ),
        say(
          "tomasz",
          "You can sell it once. The gap comes every year.",
          say("oskar", "So does the €140,000 that it loses."),
        ),
      ],
    },
    {
      by: "mei",
      ago: days(10, 2),
      reactions: [7, 0, 3, 6],
      text: "下周四晚上七点是城市预算会议，在市政厅二楼，任何居民都可以发言三分钟。我把要点翻译成了中文：https://example.org/wexmouth/budget-zh。需要帮忙报名的邻居可以找我。",
      thread: [
        say(
          "wei",
          "谢谢！七点正是店里最忙的时候，可以交书面意见吗？",
          say("mei", "可以，周三中午之前交就行。我帮你翻译。"),
        ),
      ],
    },
    {
      by: "tomasz",
      ago: days(8, 6),
      reactions: [13, 2, 5, 1],
      text: "Our second fire engine is 24 years old. Replacing it has been moved to next year in five budgets running. It starts most of the time.",
    },
    {
      by: "jonas",
      ago: days(7, 2),
      reactions: [8, 2, 7, 0],
      text: "Das Hallenbad verheizt im Jahr 210.000 €. Eine Abdeckung für die Nacht kostet einmalig 45.000 € und spart etwa ein Fünftel davon. Bevor wir über die Schließung streiten, könnten wir vielleicht einfach den Deckel drauflegen.",
      thread: [
        say(
          "teo",
          "For those without German: a night cover for the pool would pay for itself in about thirteen months. I checked, and he is right.",
        ),
      ],
    },
    {
      by: "kwame",
      ago: days(5, 8),
      reactions: [18, 3, 2, 1],
      firstDraft:
        "The pool loses money. So does every road in town. 400 children learned to swim there last year, in a town with a river through the middle.",
      text: "The pool loses money. So does every road in town. 640 children learned to swim there last year, in a town with a river through the middle.\n\nEdited: I said 400. The pool tells me 640.",
    },
    {
      by: "lucien",
      ago: days(4, 1),
      reactions: [10, 5, 2, 0],
      text: "Pour poser deux tables devant ma boulangerie : trois formulaires, onze semaines, 340 €. L’autorisation est arrivée en octobre. Je ne demande pas de subvention, seulement qu’on me laisse travailler avant la fin de l’été.",
      thread: [
        say(
          "odile",
          "D’accord pour les onze semaines. Mais le trottoir est à tout le monde, Lucien : il est normal de le louer.",
          say("lucien", "Je veux bien payer, chère Odile. C’est attendre qui me ruine."),
        ),
      ],
    },
    {
      by: "greta",
      ago: days(1, 9),
      reactions: [6, 4, 5, 12],
      text: "I campaigned against any tax rise, and I am going to vote for 2%. I have been through the care figures three times looking for the mistake, and there isn't one. If you voted for me because of that promise, you are entitled to be angry, and I am at the library on Saturday from ten.",
      thread: [
        say("oskar", "I did, I am, and I will be there. Thank you for saying so before the vote."),
        say(
          "farah",
          "I'd sooner have a councillor who can change her mind. But the figures were public when you made the promise.",
          say("greta", "They were. I hadn't read them closely enough."),
        ),
      ],
    },
    {
      by: "teo",
      ago: minutes(95),
      reactions: [6, 0, 8, 2],
      text: "Found on page 173: we pay €11,200 a year to store the old Christmas lights, which were valued at €3,000. @{oskar}, this one is a present for you.",
      thread: [say("oskar", "I shall treasure it, at no cost to the public.")],
    },
  ],
};
