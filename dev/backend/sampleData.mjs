import { createRows } from './rows.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the demo account's `{ lists, tasks }`, with archive dates relative to `now`. */
export function createSampleData(now = Date.now()) {
  const createArchived = (text, ageDays) => ({ text, archivedAt: now - ageDays * DAY_MS });
  const outlines = [
    {
      name: '☀️ Today',
      open: ['Send the revised quote', 'Call the dentist', 'Pick up the parcel 📦'],
      completed: ['Water the plants'],
      archived: [
        createArchived('Veggie box: pause for a week', 1),
        createArchived('Renew the library books', 6),
      ],
    },
    {
      name: '🛒 Groceries',
      open: [
        'Milk 🥛',
        'Eggs',
        'Sourdough from the bakery on the corner, sliced if they can',
        'Crème fraîche',
        'Basil 🌿',
      ],
      completed: ['Coffee beans', 'Lemons 🍋'],
      archived: [createArchived('Eggs', 0), createArchived('Butter', 3)],
    },
    {
      name: '💼 Work',
      open: [
        'Review the Q1 budget draft',
        'Reply to Priya about the launch date',
        'Book a room for Thursday’s workshop',
        'Update the onboarding checklist',
        'Submit travel expenses',
        'Prepare interview questions',
        'Renew the design tool licences',
      ],
      completed: ['Send the weekly update'],
      archived: [
        createArchived('Order new business cards', 12),
        createArchived('Eggnog for the office party 🎄', 40),
      ],
    },
    {
      name: 'Meeting follow-ups',
      open: ['Share the notes with design', 'Ask Tomás for the survey results'],
    },
    {
      name: '💡 Ideas',
      completed: ['Try a no-meeting Wednesday'],
      archived: [createArchived('Weekend trip to the coast', 21)],
    },
  ];
  return createRows(outlines, now);
}
