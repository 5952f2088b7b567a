type Sql = (text: string, values?: unknown[]) => Promise<any[]>;

const BREACHES = {
  overlaps: `SELECT FROM (
    SELECT starts_at, max(ends_at) OVER (PARTITION BY resource_id ORDER BY starts_at, id
                                         ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS earlier_end
      FROM bookings WHERE status = 'active') spans WHERE earlier_end > starts_at`,
  overTheCap: `SELECT FROM bookings WHERE status = 'active' AND starts_at > $1 GROUP BY consumer_id HAVING count(*) > 20`,
  onSomethingDeleted: `SELECT FROM bookings b
    JOIN resources r ON r.id = b.resource_id JOIN capabilities c ON c.id = b.capability_id
    WHERE b.status = 'active' AND b.starts_at > $1 AND (r.archived OR c.archived OR b.consumer_id IS NULL)`,
  heldByNoConsumer: `SELECT FROM bookings b WHERE status = 'active' AND starts_at > $1
    AND NOT EXISTS (SELECT FROM profiles WHERE id = b.consumer_id AND org_id = b.org_id AND role = 'consumer')`,
  insideAClosure: `SELECT FROM bookings b JOIN organisations o ON o.id = b.org_id JOIN closures c ON c.org_id = b.org_id,
    LATERAL (SELECT starts_at AT TIME ZONE time_zone AS starts, ends_at AT TIME ZONE time_zone AS ends) wall
    WHERE b.status = 'active' AND b.starts_at > $1 AND coalesce(b.resource_id = ANY(c.resource_ids), true)
      AND starts::date BETWEEN valid_from AND coalesce(valid_to, 'infinity')
      AND coalesce(extract(isodow FROM starts) = ANY(weekdays), true)
      AND starts < starts::date + coalesce(day_end, '24:00') AND ends > starts::date + coalesce(day_start, '00:00')`,
  rulesOnSomethingDeleted: `SELECT FROM availability_rules a JOIN resources r ON r.id = a.resource_id
    WHERE r.archived OR EXISTS (SELECT FROM capabilities c WHERE c.id = ANY(a.capability_ids) AND c.archived)`,
  organisationsWithoutManager: `SELECT FROM organisations o
    WHERE NOT EXISTS (SELECT FROM profiles WHERE org_id = o.id AND role = 'manager')`,
};

export const NO_BREACHES = Object.fromEntries(Object.keys(BREACHES).map((name) => [name, 0]));

/** Counts the rows that break each promise, without relying on the constraints that keep it. */
export async function countBreaches(sql: Sql, now: number) {
  const counts = Object.entries(BREACHES).map(
    ([name, rows]) => `(SELECT count(*)::int FROM (${rows}) b) AS "${name}"`,
  );
  return (await sql(`SELECT ${counts.join(', ')}`, [new Date(now)]))[0];
}
