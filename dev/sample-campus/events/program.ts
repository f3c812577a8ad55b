export type EventDetails = [
  startTime: string,
  endTime: string,
  title: string,
  location: string,
  category: string,
  description: string,
];

/** Weekly series, by ISO weekday (1 is Monday). */
// prettier-ignore
export const weeklyEvents: [weekday: number, ...EventDetails][] = [
  [1, '12:15', '13:00', 'Lunchtime yoga', 'Whitman Recreation Center', 'Wellness', 'All levels. Mats are provided, and there is no need to sign up.'],
  [2, '14:00', '16:00', 'Drop-in résumé reviews', 'Student Services Building', 'Careers', 'Bring a draft and get 15 minutes with a career coach.'],
  [3, '20:00', '22:00', 'Trivia night', 'Prescott Student Union', 'Student life', 'Teams of up to six. The winners choose one of next week’s categories.'],
  [4, '16:00', '17:30', 'International coffee hour', 'International House', 'Student life', 'A different student group hosts each week, with snacks from home.'],
  [5, '21:00', '23:00', 'Public night at the observatory', 'Mitchell Observatory', 'Talks', 'Look through the 24-inch telescope. The dome is not heated, so dress for the weather.\n\nCloud updates: https://physics.wrenfield.example/observatory'],
  [6, '09:00', '13:00', 'Farmers market', 'Creekside Market', 'Student life', 'Bread, cheese, apples and more from 20 valley farms. Dining dollars are accepted.'],
  [7, '19:00', '21:30', 'Sunday cinema', 'Wilder Theater', 'Arts', 'The film society’s pick of the week. Admission and popcorn are free.'],
];

/** Single events, by days from today. */
// prettier-ignore
export const singleEvents: [dayOffset: number, ...EventDetails][] = [
  [0, '17:30', '19:00', 'How to find a comet by accident', 'Meitner Physics Laboratory, Room 101', 'Talks', 'Sophomore Ines Carvalho tells the story of her discovery, and shows how to search telescope images yourself.\n\nFree and open to the public. Pizza follows.'],
  [1, '11:00', '13:00', 'Therapy dogs in the library', 'Hartwell Library', 'Wellness', 'Biscuit, Juno and Professor Waffles hold office hours in the lobby.'],
  [2, '10:00', '15:00', 'Internship and career fair', 'Thorpe Field House', 'Careers', 'Meet more than 90 employers, and get a free headshot.\n\nSee who is coming: https://careers.wrenfield.example/fair'],
  [3, '19:30', '21:00', 'Premiere: the piano bench sonata', 'Beach Music Hall', 'Arts', 'Wen Jiang gives the first performance of a sonata that was lost for a century.'],
  [4, '15:00', '16:30', 'CANCELLED: Creek walk with the ecology club', 'Boathouse', 'Wellness', 'The path is flooded. A new date will follow.'],
  [5, '18:00', '23:30', 'WrenHacks kickoff', 'Hopper Computing Center', 'Student life', 'Find a team and build something. Beginners get a mentor, and everyone gets dinner.'],
  [8, '16:30', '18:00', 'Founders Lecture: Who owns a river?', 'Ashby School of Law', 'Talks', 'Judge Miriam Adeyemi on water rights in a drier century. Live captions are provided.'],
  [11, '19:30', '22:00', 'Twelfth Night', 'Wilder Theater', 'Arts', 'The theater department sets Shakespeare’s comedy in a ski lodge. Student tickets are $5.'],
  [16, '11:00', '14:00', 'Study abroad fair', 'Prescott Student Union', 'Careers', 'Talk to students who are back from 30 countries, and learn how your aid travels with you.'],
  [23, '13:00', '17:00', 'Undergraduate research symposium', 'Marsh Science Center', 'Talks', 'Posters and five-minute talks from every school.'],
];

// prettier-ignore
export const alumniEvents: typeof singleEvents = [
  [1, '18:00', '20:00', 'Alumni networking evening', 'Alumni House', 'Alumni', 'Meet Wrens from your field over cider and cheese.'],
  [9, '10:30', '12:30', 'Brunch with the president', 'Wrenfield Inn', 'Alumni', 'Hear what is next for Wrenfield, and ask anything.'],
];
