export interface Choice {
  id: string;
  name: string;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice[] {
  return values.map((id) => ({ id, name: labels[id] }));
}
