import { fieldLabel } from '@campus/core/content/field-text';

interface KindLabels {
  title: string;
  description: string;
}

const labelsByKind: Record<string, KindLabels> = {
  'academic-calendar': {
    title: 'Academic calendar',
    description: "Terms, holidays and days that follow another weekday's classes.",
  },
  aid: {
    title: 'Financial aid figures',
    description: "The aid office's costs and grants, for the estimator.",
  },
  athletics: { title: 'Games', description: 'Games and results from the athletics calendar.' },
  buildings: { title: 'Buildings', description: 'Names, codes, positions and opening hours.' },
  classes: { title: 'Classes', description: 'When and where each section meets.' },
  directory: { title: 'Directory', description: 'Faculty, staff and departments.' },
  enrollments: { title: 'Enrollments', description: 'Who takes, teaches or is waiting for each section.' },
  events: { title: 'Events', description: 'An export of a campus calendar.' },
  news: { title: 'News', description: "Articles from a newsroom's feed file." },
  resources: { title: 'Resource links', description: 'Advising, the library, tutoring and more.' },
  shuttles: { title: 'Shuttle timetable', description: 'Routes, stops and departure times.' },
  venues: { title: 'Venues', description: 'Where students can check in at games.' },
};

export function getKindLabels(kindName: string): KindLabels {
  return labelsByKind[kindName] ?? { title: fieldLabel(kindName), description: '' };
}
