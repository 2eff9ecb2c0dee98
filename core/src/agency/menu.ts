/** What an agency can switch off. Home and lone-worker safety always stay. */
export const modules = [
  'schedule',
  'availability',
  'findShifts',
  'checkpoints',
  'chat',
  'timesheets',
  'pay',
  'expenses',
  'reports',
  'news',
  'profile',
] as const;
export type Module = (typeof modules)[number];

export const menuItems = [
  'home',
  'schedule',
  'findShifts',
  'chat',
  'timesheets',
  'pay',
  'expenses',
  'reports',
  'news',
  'profile',
] as const;
export type MenuItem = (typeof menuItems)[number];

export function visibleMenu(config: {
  menu: MenuItem[];
  enabledModules: Module[];
}): MenuItem[] {
  return config.menu.filter(
    item => item === 'home' || config.enabledModules.includes(item),
  );
}
