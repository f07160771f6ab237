/** The password of everyone in the demo town. */
export const testPassword = "open assembly";

export const testLogins = {
  visitor: {
    email: "visitor@isego.test",
    name: "Noor Okafor",
    about: "A Visitor with a full feed, notifications, saved posts and reports at several stages",
  },
  citizen: {
    email: "citizen@isego.test",
    name: "Teo Brandt",
    about: "A yearly Citizen with a Space, Proposals to vote on and a summons waiting",
  },
  author: {
    email: "author@isego.test",
    name: "Gus Halloran",
    about: "A Visitor with one comment hidden by a jury and one post under review",
  },
} as const;
