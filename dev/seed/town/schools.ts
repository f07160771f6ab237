import { days, say, type TownSpace } from "./shapes";

export const schools: TownSpace = {
  name: "Schools and Libraries",
  description: "For parents, teachers, students and anyone with a library card.",
  organiser: "amara",
  proposals: [
    {
      by: "amara",
      ago: days(13),
      openFor: days(5),
      title: "Open the library on Sundays instead of Mondays",
      body: "The hours and the cost stay the same. The staff have been asked, and are split about as you would expect.",
      votes: { "Swap to Sundays": 14, "Keep Mondays": 6 },
    },
  ],
  posts: [
    {
      by: "amara",
      ago: days(12, 7),
      reactions: [16, 2, 9, 3],
      text: "A year since we dropped late fines. We lost €4,100 in income. Books come back two days later on average. And 380 people whose cards had been blocked have started borrowing again, more than half of them children.",
      thread: [
        say("oskar", "I predicted empty shelves. I was wrong, and would like that minuted."),
        say(
          "odile",
          "I still think a due date teaches a child something. I waited nine weeks for one novel.",
          say(
            "amara",
            "That part is real. Waits for new titles are longer, and we are buying extra copies.",
          ),
        ),
      ],
    },
    {
      by: "kwame",
      ago: days(10, 9),
      reactions: [15, 6, 4, 0],
      text: "One term of phones in lockers. I can't show you better marks. I can tell you that the canteen is deafening again and that someone has started a card game with forty players.",
      thread: [
        say(
          "zoe",
          "My brother is diabetic and his sensor talks to his phone. It took six weeks to get him an exception. Write those in first.",
        ),
        say(
          "idris",
          "They are on them until 2 a.m. instead. I'm not against it, but school is the one place where someone could teach them to manage the thing.",
          say(
            "kwame",
            "I have 150 minutes a week and they can't do fractions. Somebody else may have that job.",
          ),
        ),
      ],
    },
    {
      by: "samir",
      ago: days(9, 1),
      reactions: [12, 1, 3, 2],
      text: "رسائل المدرسة تصل بالإنجليزية فقط، فيترجمها الأطفال لآبائهم. تخيّلوا طفلًا في التاسعة يترجم تقريرًا عن سلوكه! سطران بلغة الأسرة يكفيان.\nSchool letters come only in English, so children translate them. Imagine a nine-year-old translating his own behaviour report.",
      thread: [
        say(
          "leila",
          "أنا مستعدة للتطوع ساعتين في الأسبوع.",
          say("samir", "شكرًا يا ليلى، سأخبر المديرة غدًا."),
        ),
        say("kwame", "This explains a very cheerful parents' evening I once had."),
      ],
    },
    {
      by: "odile",
      ago: days(7, 6),
      reactions: [9, 7, 3, 1],
      text: "Fermer l’école du Moulin parce qu’elle n’a que 54 élèves, c’est oublier qu’elle sert aussi de bureau de vote, de salle des fêtes et de dernière raison pour une jeune famille de s’installer là-haut. Tout cela ne figure dans aucun tableau.",
    },
    {
      by: "mei",
      ago: days(7, 1),
      reactions: [8, 8, 5, 0],
      text: "The other side of what @{odile} says: a place at the Mill school costs €11,900, and one at Eastbank €6,300. Eastbank has classes of 33 and the poorest children in town. I love the little school too. I can't make that fair.",
      thread: [
        say(
          "odile",
          "It is the best argument against me, and I have no full answer. I would send Eastbank children up the hill before I closed it.",
          say("joy", "I would send mine, if there were a bus."),
        ),
      ],
    },
    {
      by: "idris",
      ago: days(5, 1),
      reactions: [19, 1, 6, 1],
      text: "Places in Wexmouth where a fifteen-year-old can be after 6 p.m., indoors, without buying anything:\n\n1. The bus station\n\nAnd then we complain that they are at the bus station.",
    },
    {
      by: "yuki",
      ago: days(3, 6),
      reactions: [7, 0, 13, 2],
      savedBy: "teo",
      text: "The Courier says that the Mill school fell from 1st to 9th in the district. It had seven pupils in that year group. One child with a cold can do that. Small schools are at the top and the bottom of every table, for the same dull reason.",
      thread: [
        say(
          "ben",
          "That was my headline, and you are right. There will be a correction on Friday.",
        ),
      ],
    },
    {
      by: "amara",
      ago: 6,
      reactions: [8, 0, 3, 7],
      text: "Asked at the desk today: how to appeal a benefits decision, how to print a boarding pass, whether this mole looks normal, and where the dinosaurs are. I was qualified for one of those. @{noor}, I sent the mole to you.",
    },
  ],
};
