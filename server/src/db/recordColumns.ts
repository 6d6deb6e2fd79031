type SqlType =
  'uuid' | 'text' | 'integer' | 'bigint' | 'boolean' | 'jsonb' | 'timestamptz';

function columnOf(key: string): string {
  return key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** SQL for writing rows by name from `json_to_recordset(…) as n (types)`. */
export function recordColumns<Row>() {
  return <Key extends keyof Row & string>(types: Record<Key, SqlType>) => {
    const keys = Object.keys(types) as Key[];
    return {
      keys,
      columns: keys.map(columnOf).join(', '),
      fields: keys.map((key) => `n."${key}"`).join(', '),
      types: keys.map((key) => `"${key}" ${types[key]}`).join(', '),
    };
  };
}
