import { days, minutes, say, type TownPost } from "./shapes";

/** Posts that are in no Space. */
export const square: TownPost[] = [
  {
    by: "noor",
    ago: days(13, 11),
    reactions: [4, 0, 0, 9],
    text: "Hello, Wexmouth. I have lived here for six years and have never been to a council meeting, because I am asleep or at work for all of them. Mostly here to read.",
    thread: [say("walter", "Welcome. Everyone says that they are mostly here to read.")],
  },
  {
    by: "ben",
    ago: days(12, 9),
    reactions: [9, 0, 6, 8],
    text: "Last night's planning committee lasted four hours and ten minutes. The bike shed at the tennis club got 55 minutes. The €9 million flood scheme got 12. My notes: https://example.org/courier/planning-committee",
  },
  {
    by: "gus",
    ago: days(11, 6),
    reactions: [16, 1, 3, 2],
    text: "A man spent twenty minutes having me explain which drill he needed, then ordered it on his phone while standing in my shop. He asked for the wifi password. When the high street is gone, that is where it went.",
    thread: [
      say(
        "zoe",
        "Honest question: would you charge for the advice? I'd pay five euros not to buy the wrong drill.",
        say("gus", "My father would climb out of his grave. But I have thought about it."),
      ),
      say("dmitri", "I probably delivered it. Sorry, Gus."),
    ],
  },
  {
    by: "leila",
    ago: days(10, 11),
    reactions: [8, 0, 2, 5],
    text: "صباح الخير يا جيران. العيادة تفتح يوم السبت للتطعيم من التاسعة حتى الواحدة، بلا موعد وبلا أوراق. سأكون هناك للترجمة.",
  },
  {
    by: "paolo",
    ago: days(9, 10),
    reactions: [15, 1, 4, 0],
    text: "The town closed its last public toilet to save €18,000 a year. I would like it known that the service continues, at my café, at my expense.",
  },
  {
    by: "ruth",
    ago: days(8, 11),
    reactions: [20, 0, 5, 3],
    savedBy: "noor",
    text: "They took away the bench on Chapel Hill because the wrong people sat on it. That bench was how I got to the shops. I do the hill in two halves.",
    thread: [
      say("idris", "I know the wrong people. They would gladly carry it back."),
      say(
        "marek",
        "I live opposite, and it was shouting until three every night. I don't want Ruth stranded. I did want to sleep.",
        say(
          "ruth",
          "That is reasonable. Would thirty yards further up suit you? There is only the cemetery there.",
          say("marek", "It would."),
        ),
      ),
    ],
  },
  {
    by: "wei",
    ago: days(7, 8),
    reactions: [7, 2, 3, 0],
    text: "我的面馆就在市场街上。说实话，周六禁车我又期待又担心：走路的客人会多，可是外卖骑手停在哪里？希望先试半年，再看账本说话。",
  },
  {
    by: "tomasz",
    ago: days(6, 11),
    reactions: [5, 0, 2, 16],
    text: "Three chimney fires this week. We will fit a smoke alarm for anyone who asks, free, and we won't say a word about the state of your house: https://example.org/fire-service/home-visit",
  },
  {
    by: "anil",
    ago: days(5, 10),
    reactions: [6, 9, 5, 0],
    text: "I am for cameras on the square, and I know most of my friends aren't. I can't run. Being watched bothers me less than being alone there at ten at night.",
    thread: [
      say(
        "farah",
        "A camera will give you a recording of it afterwards. For the same money I would light the place and keep the kiosk open.",
        say("anil", "I would take the kiosk. Nobody is offering me the kiosk."),
      ),
    ],
  },
  {
    by: "ines",
    ago: days(4, 4),
    reactions: [9, 3, 4, 1],
    text: "Desde que la cita previa es solo por internet, hago de oficina municipal en la farmacia. No estoy en contra de lo digital. Estoy en contra de quitar el teléfono.",
  },
  {
    by: "noor",
    ago: days(3, 11),
    reactions: [13, 0, 7, 4],
    text: "Eleven broken wrists last night, all from the same icy stretch outside the station. The road next to it had been gritted twice. Who decided that the cars go first? I'm really asking: @{greta}, is it written down somewhere?",
    thread: [
      say(
        "greta",
        "It is, in a winter plan from 1994. Roads, then bus lanes, then pavements if there is time.",
      ),
      say(
        "hamid",
        "Please do keep gritting my hill. Twelve tonnes sideways is worse than a wrist.",
        say("noor", "Agreed. Bus routes, then the busy pavements, then the rest?"),
      ),
    ],
  },
  {
    by: "tariq",
    ago: days(2, 1),
    reactions: [0, 6, 0, 0],
    label: "advert",
    text: "Why wait for a night bus? BELL'S CARS. Airport €45. BELL'S CARS. Weddings, hospital runs. BELL'S CARS. Tell your friends: https://example.org/bells-cars",
    thread: [say("hamid", "Subtle, Tariq.")],
  },
  {
    by: "dora",
    ago: days(1, 11),
    reactions: [7, 8, 3, 0],
    text: "Leave the admiral on his plinth, and put up a second plaque that says where the money came from. A child who walks past an empty plinth asks nothing.",
    thread: [
      say(
        "amara",
        "A child who walks past a man three metres up has already been told what to think. Bring him down to eye level and I will help with the plaque.",
      ),
    ],
  },
  {
    by: "hattie",
    ago: days(1, 2),
    reactions: [9, 4, 1, 0],
    text: "The wait for an allotment is seven years, and a third of the plots are brambles. I would take a plot back after one idle season. I say this knowing that it will be me one day.",
  },
  {
    by: "sam",
    ago: 17,
    reactions: [8, 3, 2, 0],
    text: "A market pitch costs me €38 a day for nine square metres. The same nine square metres cost €4 a day if I put a car on them. I am thinking of selling from the boot.",
  },
  {
    by: "leila",
    ago: 11,
    reactions: [10, 0, 6, 1],
    text: "Une consultation publique de 46 pages, en ligne seulement, en plein mois d’août. Puis on s’étonne que « les habitants ne se mobilisent pas ».",
  },
  {
    by: "ben",
    ago: 5,
    reactions: [12, 0, 1, 14],
    text: "Confirmed by the operator this afternoon: from the first of next month, the last number 7 leaves the hospital at 00:10. It began with a post by @{noor} and a reply from @{hamid}.",
    thread: [
      say("leila", "The cleaners have put it up on the noticeboard, with hearts."),
      say(
        "noor",
        "I read this on my break and cried a bit. Now, about the gritting.",
        say("greta", "I was afraid you would say that."),
      ),
    ],
  },
  {
    by: "oskar",
    ago: 2,
    reactions: [14, 1, 2, 6],
    text: "I have been on the losing side of nearly every vote since I joined, and nobody has yet suggested that I leave. I find this very disorienting.",
  },
  {
    by: "kwame",
    ago: minutes(4),
    reactions: [2, 0, 1, 0],
    text: "Gave my class the town's budget gap as homework. Nine raised the tax, eleven sold the golf course, and one proposes to charge the ducks. @{teo}, they would like to present their findings.",
  },
];
