export const progress = {
  level: {
    name: 'Level {{level}}',
    toNext: '{{xp}} XP to level {{level}}',
  },
  history: {
    title: 'History',
    search: 'Search',
    searchPlaceholder: 'Search names, notes or prices',
    filter: 'Show',
    all: 'All',
    kept: 'Kept',
    bought: 'Bought',
    empty: 'No decisions yet',
    emptyHelp: 'Urges you let go or buy will be listed here.',
    noMatches: 'Nothing matches',
    noMatchesHelp: 'Try another word, or show all.',
  },
  progress: {
    level: 'Level',
    xp: 'XP',
    beaten: 'Urges beaten',
    bestStreak: 'Best streak',
    byMonth: 'Kept by month',
    empty: 'Let an urge go and its month will show here.',
    xpRule: 'Each urge you let go gives 10 XP, plus 1 for each whole unit kept, up to 50.',
  },
} as const;
