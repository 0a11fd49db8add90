// The emulator runs any query without an index, so the queries are read from the source.
import { readdirSync, readFileSync } from 'node:fs';
import { resolveFromRoot } from '../../dev/stack/paths';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findQueries } from './findQueries';

function readSources(directory) {
  return readdirSync(resolveFromRoot(directory), { recursive: true })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .map(file => readFileSync(resolveFromRoot(`${directory}/${file}`), 'utf8'));
}

const queries = ['src', 'functions/src'].flatMap(readSources).flatMap(findQueries);

/** Firestore's automatic indexes serve one field, or equality filters on several. */
function needsCompositeIndex({ fields }) {
  return fields.length > 1 && fields.some(({ order }) => order !== null);
}

function isServedByIndex({ text, fields }, index) {
  const findField = ({ fieldPath }) => fields.find(field => field.fieldPath === fieldPath);
  const lastIndexField = index.fields.at(-1);
  return (
    text.includes(`'${index.collectionGroup}'`) &&
    index.fields.length === fields.length &&
    index.fields.slice(0, -1).every(indexField => findField(indexField)?.order === null) &&
    findField(lastIndexField)?.order === lastIndexField.order
  );
}

function listUnindexedQueries(candidates) {
  return candidates
    .filter(needsCompositeIndex)
    .filter(query => !indexes.some(index => isServedByIndex(query, index)));
}

test.each([
  `getCollection('scans').where('userId', '==', id).orderBy('createdAt').get()`,
  `() => query(collection(db, 'bills'), where('deleted', '==', false), where('date', '>', day))`,
  `getCollection('rates').where('quote', '==', code).orderBy('date').get()`,
])('the check reports %s', sourceText => {
  expect(listUnindexedQueries(findQueries(sourceText))).toHaveLength(1);
});

test('every query has its composite index', () => {
  expect(listUnindexedQueries(queries)).toEqual([]);
});

test.each(indexes)('the composite index on $collectionGroup serves a query', index => {
  expect(queries.some(query => isServedByIndex(query, index))).toBe(true);
});

test('no query spans a collection group, which has no automatic indexes', () => {
  expect(queries.filter(({ text }) => text.includes('collectionGroup'))).toEqual([]);
});

test.each(fieldOverrides.filter(override => override.indexes.length === 0))(
  'no query uses the unindexed field $fieldPath of $collectionGroup',
  ({ collectionGroup, fieldPath }) => {
    const collectionQueries = queries.filter(({ text }) => text.includes(`'${collectionGroup}'`));
    const queriedFields = collectionQueries.flatMap(({ fields }) =>
      fields.map(field => field.fieldPath?.split('.')[0]),
    );
    expect(queriedFields).not.toContain(fieldPath);
  },
);
