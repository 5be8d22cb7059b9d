interface ServiceStatus {
  title: string;
  urls: string[];
  isRunning: boolean;
}

interface Account {
  email: string;
  password: string;
  role: string;
}

const COLUMN_WIDTH = 24;

function formatRow(cells: string[]): string {
  return `  ${cells.map((cell) => cell.padEnd(COLUMN_WIDTH)).join(' ')}`.trimEnd();
}

export function formatServices(services: readonly ServiceStatus[]): string {
  const rows = services.map(({ title, urls, isRunning }) =>
    formatRow(isRunning ? [title, ...urls] : [title, 'not running: see its message above']),
  );
  return ['Tankside', ...rows].join('\n');
}

export function formatAccounts(accounts: readonly Account[]): string {
  const rows = accounts.map(({ role, email, password }) => formatRow([role, email, password]));
  return ['Demo logins', ...rows].join('\n');
}
