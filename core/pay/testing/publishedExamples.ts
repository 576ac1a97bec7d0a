import type { Bucket } from '../buckets';

interface PublishedExample {
  name: string;
  source: string;
  hourlyRate: string;
  segments: (Bucket & { hours: number })[];
  /** The figure is just the extra 10% for night work. */
  nightPremiumOnly?: true;
  shift?: string;
  pesos: string;
}

/** Figures printed by Philippine law firms, accountants and payroll help desks. */
export const PUBLISHED_EXAMPLES: PublishedExample[] = [
  {
    name: 'day-ordinary-rest',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/rest-day-and-holiday-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'ordinary',
        restDay: true,
        overtime: false,
        night: false,
        hours: 8,
      },
    ],
    pesos: '592.80',
  },
  {
    name: 'day-special-rest',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/rest-day-and-holiday-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'special',
        restDay: true,
        overtime: false,
        night: false,
        hours: 8,
      },
    ],
    pesos: '684.00',
  },
  {
    name: 'day-regular_holiday-rest',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/rest-day-and-holiday-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'regular_holiday',
        restDay: true,
        overtime: false,
        night: false,
        hours: 8,
      },
    ],
    pesos: '1185.60',
  },
  {
    name: 'ot-ordinary',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/overtime-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'ordinary',
        restDay: false,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '71.25',
  },
  {
    name: 'ot-special',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/overtime-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'special',
        restDay: false,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '96.33',
  },
  {
    name: 'ot-regular_holiday',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/overtime-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'regular_holiday',
        restDay: false,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '148.20',
  },
  {
    name: 'ot-double_holiday',
    source:
      'https://boomeringhelpdesk.zohodesk.com/portal/en/kb/articles/overtime-pay',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'double_holiday',
        restDay: false,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '222.30',
  },
  {
    name: 'night-ordinary',
    source:
      'https://id.scribd.com/document/385716625/How-to-Compute-Night-Differential-docx',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'ordinary',
        restDay: false,
        overtime: false,
        night: true,
        hours: 8,
      },
    ],
    nightPremiumOnly: true,
    shift: '22:00-06:00',
    pesos: '45.60',
  },
  {
    name: 'night-special',
    source:
      'https://id.scribd.com/document/385716625/How-to-Compute-Night-Differential-docx',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'special',
        restDay: false,
        overtime: false,
        night: true,
        hours: 8,
      },
    ],
    nightPremiumOnly: true,
    shift: '22:00-06:00',
    pesos: '59.28',
  },
  {
    name: 'night-regular_holiday',
    source:
      'https://id.scribd.com/document/385716625/How-to-Compute-Night-Differential-docx',
    hourlyRate: '57.00',
    segments: [
      {
        dayType: 'regular_holiday',
        restDay: false,
        overtime: false,
        night: true,
        hours: 8,
      },
    ],
    nightPremiumOnly: true,
    shift: '22:00-06:00',
    pesos: '91.20',
  },
  {
    name: 'shift-2000-0400',
    source:
      'https://www.duranschulze.com/computing-for-night-shift-differentials/',
    hourlyRate: '62.50',
    segments: [
      {
        dayType: 'ordinary',
        restDay: false,
        overtime: false,
        night: false,
        hours: 2,
      },
      {
        dayType: 'ordinary',
        restDay: false,
        overtime: false,
        night: true,
        hours: 6,
      },
    ],
    shift: '20:00-04:00',
    pesos: '537.50',
  },
  {
    name: 'ot-half-centavo',
    source:
      'https://djkabusinessservices.com/2016/08/01/how-to-compute-for-salaries-wages-and-benefits-part-2-overtime-pay/',
    hourlyRate: '57.30',
    segments: [
      {
        dayType: 'ordinary',
        restDay: false,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '71.63',
  },
  {
    name: 'rest-ot',
    source:
      'https://djkabusinessservices.com/2016/08/01/how-to-compute-for-salaries-wages-and-benefits-part-2-overtime-pay/',
    hourlyRate: '57.30',
    segments: [
      {
        dayType: 'ordinary',
        restDay: true,
        overtime: true,
        night: false,
        hours: 1,
      },
    ],
    pesos: '96.84',
  },
];
