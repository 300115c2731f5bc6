import { getFieldExpression, type Table } from './table.ts';

/** A WHERE condition. Unless isExact, it matches a superset of the selector's documents. */
type Condition = { sql: string; parameters: string[]; isExact: boolean };

const UNTRANSLATED_CONDITION: Condition = { sql: 'TRUE', parameters: [], isExact: false };

const SQL_OPERATORS: Record<string, string> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

/** Indexed fields are required scalars of one type, so SQL needs no rules for null or arrays. */
export function isIndexedField(table: Table, fieldPath: string): boolean {
  return table.indexes.some((fieldPaths) => fieldPaths.includes(fieldPath));
}

function isScalar(value: unknown): boolean {
  return typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
}

function joinConditions(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  if (conditions.length === 0) {
    return { sql: operator === 'AND' ? 'TRUE' : 'FALSE', parameters: [], isExact: true };
  }
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
    isExact: conditions.every(({ isExact }) => isExact),
  };
}

function translateComparison(expression: string, operator: string, operand: unknown): Condition {
  // The operand is bound as JSON, so SQLite parses it as it parsed the stored value. A fractional
  // write time bound as a double could differ in its last bit, and a checkpoint would skip rows.
  const parameters = [JSON.stringify(operand)];
  const sqlOperator = SQL_OPERATORS[operator];
  if (sqlOperator !== undefined && isScalar(operand)) {
    return { sql: `${expression} ${sqlOperator} (? ->> '$')`, parameters, isExact: true };
  }
  if (operator === '$in' && Array.isArray(operand) && operand.every(isScalar)) {
    return { sql: `${expression} IN (SELECT value FROM json_each(?))`, parameters, isExact: true };
  }
  return UNTRANSLATED_CONDITION;
}

function translateEntry(table: Table, key: string, value: unknown): Condition {
  if ((key === '$and' || key === '$or') && Array.isArray(value)) {
    const conditions = value.map((selector: object) => translateSelector(table, selector));
    return joinConditions(conditions, key === '$and' ? 'AND' : 'OR');
  }
  if (isIndexedField(table, key) && typeof value === 'object' && value !== null) {
    const conditions = Object.entries(value).map(([operator, operand]) =>
      translateComparison(getFieldExpression(table, key), operator, operand),
    );
    return joinConditions(conditions, 'AND');
  }
  return UNTRANSLATED_CONDITION;
}

/** Translates the comparisons on indexed fields of a normalized Mango selector. */
export function translateSelector(table: Table, selector: object): Condition {
  const conditions = Object.entries(selector).map(([key, value]) =>
    translateEntry(table, key, value),
  );
  return joinConditions(conditions, 'AND');
}
