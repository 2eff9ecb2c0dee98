import { z } from 'zod';
import {
  currency,
  decimal,
  email,
  freeText,
  id,
  instant,
  phone,
  shortText,
  timeZone,
} from '../api/fields';
import { welfareInterval } from '../attendance/schemas';
import { labelProblem } from '../labels/resolve';
import { geofenceRadius } from '../sites/schemas';
import { menuItems, modules } from './menu';

function distinct<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .max(100)
    .refine(list => new Set(list).size === list.length, 'List each one once.');
}

const labelsSchema = z
  .record(z.string(), freeText.max(500, 'A label has 500 characters at most.'))
  .superRefine((labels, context) => {
    for (const [key, wording] of Object.entries(labels)) {
      const message = labelProblem(key, wording);
      if (message) context.addIssue({ code: 'custom', path: [key], message });
    }
  });

const configSchema = z.strictObject({
  labels: labelsSchema,
  enabledModules: distinct(z.enum(modules)),
  menu: distinct(z.enum(menuItems)),
  welfareIntervalMin: welfareInterval,
  geofenceDefaultM: geofenceRadius,
  minRestHours: z.int().min(0).max(48),
  emergencyNumber: phone.nullable(),
  /** With none, alerts go to every coordinator. */
  alertEmails: distinct(email),
  expenseCategories: distinct(shortText).min(1, 'Keep at least one category.'),
  /** Linked from the phone's menu, unless it is empty. */
  privacyUrl: freeText.regex(
    /^(https:\/\/\S+)?$/,
    'Enter an address that starts with https://.',
  ),
  invoiceAddress: freeText.max(500, 'Use 500 characters at most.'),
  invoicePrefix: freeText.max(10, 'Use 10 characters at most.'),
  vatNumber: freeText.max(30, 'Use 30 characters at most.'),
  vatPercent: decimal.refine(rate => Number(rate) <= 100, 'Use 100 at most.'),
});
type AgencyConfig = z.infer<typeof configSchema>;

export const defaultConfig: AgencyConfig = {
  labels: {},
  enabledModules: [...modules],
  menu: [...menuItems],
  welfareIntervalMin: 60,
  geofenceDefaultM: 100,
  minRestHours: 11,
  emergencyNumber: null,
  alertEmails: [],
  expenseCategories: ['travel', 'parking', 'meals', 'equipment', 'other'],
  privacyUrl: '',
  invoiceAddress: '',
  invoicePrefix: 'INV-',
  vatNumber: '',
  vatPercent: '20',
};

export const configChangeSchema = configSchema.partial();
export type ConfigChange = z.infer<typeof configChangeSchema>;

export const agencySchema = z.object({
  id,
  name: shortText,
  timeZone,
  currency,
  locale: z
    .string('Enter a locale, like en-GB.')
    .regex(/^[a-z]{2,3}(-[A-Z]{2})?$/, 'Enter a locale, like en-GB.'),
  config: configSchema,
  updatedAt: instant,
});
export type Agency = z.infer<typeof agencySchema>;

export const newAgencySchema = agencySchema
  .pick({ name: true, timeZone: true, currency: true, locale: true })
  .extend({ email });
export type NewAgency = z.infer<typeof newAgencySchema>;
