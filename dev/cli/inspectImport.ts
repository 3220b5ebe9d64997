import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { PickedFile } from '../../src/device/files';
import { DATE_ORDERS } from '../../src/models/import/parseDate';
import { readGpxFile } from '../../src/services/gpx/readGpxFile';
import { readWeightRows } from '../../src/services/import/readWeightRows';
import { readWorkbook } from '../../src/services/import/readWorkbook';
import { createNodePickedFile } from '../node/nodePickedFile';

import { runCommand } from './runCommand';

const USAGE =
  'Usage: inspect-import FILE [--weight-unit g|oz] [--feed-unit g|oz] [--date-order dmy|mdy|ymd] [--sheet NAME]';

const unitSchema = z.enum(['g', 'kg', 'oz', 'lb']).optional();
const optionsSchema = z.object({
  'weight-unit': unitSchema,
  'feed-unit': unitSchema,
  'date-order': z.enum([...DATE_ORDERS, 'ymd']).optional(),
  sheet: z.string().optional(),
});

async function inspectGpx(file: PickedFile) {
  const { points, segmentCount, distanceM, durationSec } = await readGpxFile(file);
  return { pointCount: points.length, segmentCount, distanceM, durationSec };
}

async function inspectSpreadsheet(file: PickedFile, options: z.infer<typeof optionsSchema>) {
  const { sheets, suggestedSheet } = await readWorkbook(file);
  const sheet =
    options.sheet === undefined ? suggestedSheet : sheets.find(({ name }) => name === options.sheet);
  if (sheet === undefined) throw new Error(`${file.name} has no table in a sheet named "${options.sheet}"`);

  const { rows, rowErrors, requiredOptions } = await readWeightRows(sheet, {
    weightUnit: options['weight-unit'],
    feedUnit: options['feed-unit'],
    dateOrder: options['date-order'],
  });
  return {
    rows: rows.map(({ birdName, loggedAt, weightG, feedG, foodType, note }) => ({
      birdName,
      loggedAt: new Date(loggedAt).toISOString(),
      weightG,
      feedG,
      foodType,
      note,
    })),
    rowErrors,
    requiredOptions,
  };
}

runCommand(async (commandArguments) => {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: Object.fromEntries(
      optionsSchema.keyof().options.map((name) => [name, { type: 'string' as const }]),
    ),
  });
  const [filePath] = positionals;
  const options = optionsSchema.safeParse(values).data;
  if (filePath === undefined || positionals.length > 1 || options === undefined) throw new Error(USAGE);

  const file = createNodePickedFile(filePath);
  return /\.gpx$/i.test(file.name) ? inspectGpx(file) : inspectSpreadsheet(file, options);
});
