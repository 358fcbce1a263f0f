import type { LicenseType } from '@cordon/contract/credentials/licenses';

export const ZONE = 'America/Los_Angeles';

export function emailOf(name: string): string {
  const letters = name.normalize('NFD').replaceAll(/[^ a-z]/gi, '');
  return `${letters.toLowerCase().replaceAll(' ', '.')}@cordon.test`;
}

export const REVIEWER = { email: emailOf('Priya Raman'), name: 'Priya Raman' };

/** Those whom the panel offers to sign in as. */
export const FEATURED = {
  'Dana Okafor': 'Contractor, on duty now',
  'Noor Haddad': 'Operator, owns Meridian Risk',
  'Rafael Vega': 'Contractor, Dana’s backup',
  'Vera Lindqvist': 'Viewer, a client of Meridian Risk',
  'Marcus Bell': 'Operator, owns Harborline Protection',
  'Inés Carrillo': 'Contractor, waiting for review',
};

export const AREAS = {
  'Beverly Hills': { lat: 34.0696, lng: -118.4053 },
  Burbank: { lat: 34.1975, lng: -118.3522 },
  'Culver City': { lat: 34.0211, lng: -118.3965 },
  Glendale: { lat: 34.1445, lng: -118.2565 },
  Inglewood: { lat: 33.9583, lng: -118.3419 },
  'Long Beach': { lat: 33.7701, lng: -118.1937 },
  'Los Angeles': { lat: 34.0505, lng: -118.2599 },
  Pasadena: { lat: 34.1438, lng: -118.1441 },
  'Santa Monica': { lat: 34.0336, lng: -118.4951 },
};

interface Trade {
  licenses: LicenseType[];
  lowestRate: number;
  names: string[];
  skills: string[];
}

export const TRADES: Trade[] = [
  {
    licenses: ['executive_protection', 'armed', 'unarmed', 'first_aid'],
    lowestRate: 6500,
    names: [
      'Dana Okafor',
      'Rafael Vega',
      'Mei Ito',
      'Idris Kamara',
      'Siobhán O’Neill',
      'Anton Volkov',
      'Camille Duret',
      'Jamal Whitfield',
      'Yara Mansour',
      'Cole Hendricks',
    ],
    skills: ['Close protection', 'De-escalation', 'Advance work', 'Secure driving'],
  },
  {
    licenses: ['driver', 'unarmed'],
    lowestRate: 4200,
    names: [
      'Theo Brandt',
      'Omar Farouk',
      'Lucía Paredes',
      'Wes Calloway',
      'Hana Novak',
      'Desmond Pryce',
    ],
    skills: ['Secure driving', 'Route planning', 'Patrol'],
  },
  {
    licenses: ['armed', 'firearms', 'unarmed'],
    lowestRate: 4500,
    names: [
      'Tomás Ibarra',
      'Renee Caldwell',
      'Viktor Halász',
      'Andre Baptiste',
      'Kim Soo-jin',
      'Grant Ellery',
    ],
    skills: ['Patrol', 'Access control', 'Cash in transit'],
  },
  {
    licenses: ['unarmed'],
    lowestRate: 2400,
    names: [
      'Lena Sato',
      'Sam Reyes',
      'Nguyễn Thu Hà',
      'Kofi Mensah',
      'Bianca Russo',
      'Eli Abramov',
      'Tasha Greer',
      'Mateo Quiroga',
      'Farah Siddiqui',
      'Owen Pruitt',
      'Leilani Kahale',
      'Joel Whitaker',
    ],
    skills: ['Access control', 'Crowd management', 'De-escalation', 'Spanish'],
  },
];
