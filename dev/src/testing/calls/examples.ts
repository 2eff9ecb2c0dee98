import { routes } from '@rotalight/server/routes/index';
import { accountCalls } from './accounts';
import { nameOf } from './call';
import { messageCalls } from './messages';
import { moneyCalls } from './money';
import { onShiftCalls } from './onShift';
import { rotaCalls } from './rota';

/** A call that succeeds, for every route. A second has a word in brackets. */
export const examples = Object.entries({
  ...accountCalls,
  ...rotaCalls,
  ...onShiftCalls,
  ...moneyCalls,
  ...messageCalls,
}).map(([name, prepare]) => {
  const route = routes.find(each => nameOf(each) === name.split(' (')[0]);
  if (!route) throw new Error(`There is no route for the example ${name}.`);
  return { name, route, prepare };
});
