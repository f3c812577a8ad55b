import { personas } from '../../access';
import type { ResourceLink } from './contract';

const FEATURED_COUNT = 3;

// An empty `audiences` list means every persona.
const countAudiences = ({ audiences }: ResourceLink): number => audiences.length || personas.length;

/** The links for Home's card, out of those that a persona sees: the most narrowly targeted come first. */
export const selectFeaturedLinks = (links: readonly ResourceLink[]): ResourceLink[] =>
  [...links].sort((a, b) => countAudiences(a) - countAudiences(b)).slice(0, FEATURED_COUNT);
