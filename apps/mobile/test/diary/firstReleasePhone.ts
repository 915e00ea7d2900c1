const KNOWN_FIELDS = {
  meal: 'id date mealType name kcal proteinG carbsG fatG source fdcId grams createdAt',
  water: 'id date ml createdAt',
  mood: 'id date mood',
  profile:
    'id date sex birthDate heightCm weightKg weighed activity goal lossAdvisedFor waterGoalMl cupMl stepGoal',
};

const keyOf = ({kind, record}) =>
  `${kind}/${kind === 'mood' || kind === 'profile' ? record.date : record.id}`;

/** Speaks the first release's protocol: whole records of the fields that it knows, and no clock. */
export function firstReleasePhone(exchange: (request: object) => Promise<any>) {
  const held = new Map<string, any>();
  const unsent = new Set<any>();
  let cursor = null;
  return {
    held: async () =>
      [...held.values()].filter(({kind}) => kind in KNOWN_FIELDS),
    async save({kind, record, deleted}) {
      const stored = held.get(keyOf({kind, record}));
      const after = stored ? Date.parse(stored.record.updatedAt) + 1 : 0;
      const fields = deleted ? ['id', 'date'] : KNOWN_FIELDS[kind].split(' ');
      const change = {
        kind,
        record: {
          ...Object.fromEntries(fields.map(field => [field, record[field]])),
          updatedAt: new Date(Math.max(Date.now(), after)).toISOString(),
        },
        deleted,
      };
      unsent.delete(stored);
      unsent.add(change);
      held.set(keyOf(change), change);
      return change;
    },
    async sync() {
      for (let more = true; more || unsent.size > 0;) {
        const changes = [...unsent];
        const reply = await exchange({cursor, changes});
        if (reply.rejected.length > 0)
          throw new Error(reply.rejected[0].message);
        ({cursor, more} = reply);
        for (const change of changes) unsent.delete(change);
        for (const change of reply.changes) {
          if (!unsent.has(held.get(keyOf(change))))
            held.set(keyOf(change), change);
        }
      }
    },
  };
}
