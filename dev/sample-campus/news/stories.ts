import { bookshelves, bus, graduationCaps, noodleBowl, piano, solarPanels } from './pictures/campus-life';
import { bee, comet, flasks, rover } from './pictures/research';
import type { Illustration } from './pictures/shapes';
import { basketball, rowing, swimming } from './pictures/sports';

export interface Story {
  slug: string;
  daysAgo: number;
  category: 'Campus' | 'Research' | 'Arts' | 'Athletics' | 'Alumni';
  author: string;
  illustration: Illustration;
  title: string;
  summary: string;
  html: string;
}

export const feedStories: Story[] = [
  {
    slug: 'sophomore-finds-comet',
    daysAgo: 0,
    category: 'Research',
    author: 'Nora Lindqvist',
    illustration: comet,
    title: 'A sophomore’s homework turned up a new comet',
    summary: 'Ines Carvalho was measuring an asteroid for class when she noticed a smudge that moved.',
    html: `<p>The assignment was to track a known asteroid over three nights. In the corner of her frames from Mitchell Observatory, physics major <strong>Ines Carvalho</strong> found something that was in no catalog.</p>
      <blockquote>I cleaned the lens twice before I let myself believe it.</blockquote>
      <p>Observers in Chile and Spain confirmed the find within a week. The comet last passed the sun about 4,000 years ago, and should brighten enough for binoculars next month.</p>
      <h2>How to see it</h2>
      <ul><li>Look low in the northwest, an hour after sunset.</li><li>Give your eyes 15 minutes away from your phone.</li><li>Or come to a <a href="https://physics.wrenfield.example/observatory">public night at the observatory</a>, every clear Friday.</li></ul>`,
  },
  {
    slug: 'library-night-study',
    daysAgo: 1,
    category: 'Campus',
    author: 'Theo Brandt',
    illustration: bookshelves,
    title: 'Hartwell Library adds 200 late-night study seats',
    summary: 'The renovated reading room has an outlet at every desk and twelve rooms that you can book.',
    html: `<p>After eight months behind plywood, the second floor of Hartwell Library is open again. Students asked for three things in last year’s survey: outlets, daylight and somewhere to talk.</p>
      <h2>Booking a room</h2><ol><li>Open <a href="https://library.wrenfield.example/rooms">the room calendar</a>.</li><li>Choose up to three hours.</li><li>Tap your ID at the door within 15 minutes of the start.</li></ol>
      <p>The north end stays <em>silent</em>, and drinks with lids are welcome everywhere.</p>`,
  },
  {
    slug: 'thousand-points',
    daysAgo: 1,
    category: 'Athletics',
    author: 'Marcus Bell',
    illustration: basketball,
    title: 'Jada Whitfield reaches 1,000 career points',
    summary: 'The junior guard got there faster than any Wren before her, on a three from the corner.',
    html: `<p>Jada Whitfield needed 14 points, and had them by halftime. She is the first player in program history to reach 1,000 before her senior year.</p>
      <blockquote>I heard the student section counting down and thought it was the shot clock.</blockquote><p>Home games in Kessler Arena are free with a student ID. Check in on the app to earn points.</p>`,
  },
  {
    slug: 'electric-shuttles',
    daysAgo: 2,
    category: 'Campus',
    author: 'Theo Brandt',
    illustration: bus,
    title: 'Four electric buses join the shuttle fleet',
    summary: 'They are quieter, kneel at every stop and carry three bikes each.',
    html: `<p>The new buses replace the oldest diesels in the fleet and charge overnight behind the Facilities Building. Each runs a full day on one charge, even with the heat on.</p><p>Routes and times stay the same, and rides are still free for everyone, visitors included.</p>`,
  },
  {
    slug: 'wild-bees',
    daysAgo: 3,
    category: 'Research',
    author: 'Nora Lindqvist',
    illustration: bee,
    title: 'The lawn that nobody mowed now hosts 61 kinds of bee',
    summary: 'A three-year count by biology students shows how quickly pollinators come back.',
    html: `<p>When the grounds crew stopped mowing the slope below the Botanical Greenhouses, students counted nine species of wild bee there. This year they counted <strong>61</strong>.</p><p>“We planted almost nothing,” said ecologist Amara Diallo. “The seeds were in the soil, waiting.” Two more lawns will join the study.</p>`,
  },
  {
    slug: 'noodle-bar',
    daysAgo: 4,
    category: 'Campus',
    author: 'Lucy Tran',
    illustration: noodleBowl,
    title: 'You voted, and Orchard Commons is getting a noodle bar',
    summary: 'It beat the waffle station by 212 votes and is part of every meal plan.',
    html: `<p>More than 3,000 students voted on what should fill the empty counter in Orchard Dining Commons. The opening menu has three broths:</p><ul><li>Miso and mushroom (vegan)</li><li>Chicken and ginger (halal)</li><li>Spicy sesame</li></ul><p>Rice noodles are cooked separately for those who avoid gluten.</p>`,
  },
  {
    slug: 'relay-record',
    daysAgo: 5,
    category: 'Athletics',
    author: 'Marcus Bell',
    illustration: swimming,
    title: 'Relay team breaks a pool record that stood for 31 years',
    summary: 'Four Wrens took nearly a second off the 400 freestyle relay mark.',
    html: `<p>The oldest line on the record board at Ederle Aquatic Center is coming down. Anchor Tomás Reyes touched in 2:58.41, with two of the old record’s holders watching from the stands.</p><p>The time qualifies the team for the conference championship.</p>`,
  },
  {
    slug: 'water-filter',
    daysAgo: 7,
    category: 'Research',
    author: 'Nora Lindqvist',
    illustration: flasks,
    title: 'Chemists turn apple waste into a filter for lead',
    summary: 'Pulp from local cider mills removed 98 percent of the metal in laboratory tests.',
    html: `<p>The valley’s cider mills discard tons of pulp every year. A team in the Dalton Chemistry Building has found that, once charred and rinsed, it binds lead as well as commercial carbon does.</p><p>Three undergraduates are among the paper’s authors. Field trials are next.</p>`,
  },
  {
    slug: 'lost-sonata',
    daysAgo: 9,
    category: 'Arts',
    author: 'Lucy Tran',
    illustration: piano,
    title: 'A sonata found in a piano bench gets its premiere',
    summary: 'The manuscript, dated 1924, is by the university’s first professor of music.',
    html: `<p>Movers found the 22 penciled pages in the basement of Beach Music Hall. Graduate student Wen Jiang spent a year reconstructing the water-stained finale.</p><blockquote>She wrote “faster than is wise” over the last page. I’m doing my best.</blockquote>`,
  },
  {
    slug: 'rover-finals',
    daysAgo: 12,
    category: 'Research',
    author: 'Theo Brandt',
    illustration: rover,
    title: 'Student-built rover heads to the desert finals',
    summary: 'Forty students, six wheels and one borrowed windshield-wiper motor.',
    html: `<p>The robotics club’s rover, <em>Jenny</em>, is one of 36 chosen from more than a hundred entries. In the finals it must cross a mile of rock and repair a mock lander with no driver in sight.</p><p>The club meets in Roebling Engineering Hall and takes members from any major.</p>`,
  },
  {
    slug: 'solar-field',
    daysAgo: 13,
    category: 'Campus',
    author: 'Theo Brandt',
    illustration: solarPanels,
    title: 'The solar field now powers every residence hall',
    summary: 'Its 9,000 panels are switched on, and 40 sheep have been hired to cut the grass.',
    html: `<p>The array north of campus makes about a fifth of the electricity that Wrenfield uses in a year. It began as a proposal in an environmental economics seminar.</p><p>The savings will pay for heat pumps in the oldest buildings.</p>`,
  },
  {
    slug: 'walk-on-crew',
    daysAgo: 15,
    category: 'Athletics',
    author: 'Marcus Bell',
    illustration: rowing,
    title: 'None of them had rowed before. Now they’re the varsity four',
    summary: 'A cellist, two runners and a chess captain answered the same flyer.',
    html: `<p>Two years ago they could not carry the boat to the water without help. This season they won every seat race at the Boathouse.</p><p>“Walk-ons have no bad habits,” said coach Erin Gallagher. Tryouts are open to all students, and the only requirement is a swim test.</p>`,
  },
];

export const alumniStory: Story = {
  slug: 'reunion-registration',
  daysAgo: 0,
  category: 'Alumni',
  author: 'Alumni Relations',
  illustration: graduationCaps,
  title: 'Reunion registration is open, and so is your old dorm',
  summary: 'Three days of class dinners, lectures with no exams and fireworks over the creek.',
  html: `<p>Every class is welcome, and you can ask for the room that you had in your first year. Children stay free.</p><p><a href="https://alumni.wrenfield.example/reunion">Register online</a> and see who else is coming.</p>`,
};
