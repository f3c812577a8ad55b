import { searchBuildings } from '@campus/core/features/buildings/search-buildings';
import { placeMatcher } from '@campus/server/features/buildings/match-place';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createBuilding } from '../../support/map-fixtures';

const buildings = [
  createBuilding({ code: 'ARTS', name: 'Art Annex', aliases: ['Studio'] }),
  createBuilding({ code: 'ART', name: 'Cassatt Center', aliases: ['Studio'] }),
  createBuilding({ code: 'SCI', name: 'Müller Hall', departments: ['Computer Science'] }),
  createBuilding({ code: 'OSC', name: 'O’Brien Student Center', aliases: ['Union', 'The Hub'] }),
];

const searchCodes = (query: string) => searchBuildings(buildings, query).map(({ building }) => building.code);

describe('searchBuildings', () => {
  test('ranks an exact code first', () => {
    expect(searchCodes('art')).toEqual(['ART', 'ARTS']);
  });

  test.each([
    ['a department', 'computer science', 'SCI'],
    ['a nickname', 'the hub', 'OSC'],
    ['a name in another case', 'CASSATT', 'ART'],
    ['a name without its accent', 'muller', 'SCI'],
    ['a name with a straight apostrophe', "o'brien", 'OSC'],
    ['words in another order', 'center student', 'OSC'],
    ['a code with a room number', 'SCI 220', 'SCI'],
  ])('matches %s', (_description, query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });

  test('reports the department that matched', () => {
    expect(searchBuildings(buildings, 'computer')[0]?.matchedText).toBe('Computer Science');
  });

  test('matches every building for a blank query', () => {
    expect(searchCodes('  ')).toHaveLength(buildings.length);
  });

  test('treats pattern characters as text', () => {
    expect(searchCodes('.*')).toEqual([]);
  });
});

describe('placeMatcher', () => {
  const matchPlace = placeMatcher(buildings);

  test.each([
    ['SCI 220', 'Müller Hall', '220'],
    ['SCI220', 'Müller Hall', '220'],
    ['Room 4, Muller Hall', 'Müller Hall', '4'],
    ['Union', 'O’Brien Student Center', ''],
  ])('resolves %j', (text, buildingName, room) => {
    expect(matchPlace(text)).toMatchObject({ buildingName, room });
  });

  test.each(['Union Square', '12 Union Street', 'Online', ''])('does not resolve %j', (text) => {
    expect(matchPlace(text)).toBeUndefined();
  });

  test('does not resolve an alias that two buildings share', () => {
    expect(matchPlace('Studio')).toBeUndefined();
  });

  test('never throws on arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(() => matchPlace(text)).not.toThrow();
      }),
    );
  });
});
