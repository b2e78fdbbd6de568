import { startPostgres } from '../../../scripts/postgres.mjs';

export default async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off', max_connections: 300, deadlock_timeout: '100ms' });
  project.provide('postgres', postgres.url(''));
  return postgres.remove;
}
