import { InputError } from '../../cli/input-error';
import { WEEKDAY_NAMES } from '../../cli/weekday-names';
import { DATE, EXCEPTION_TYPE, ID, WEEKDAY_FLAG } from './cell-formats';
import type { Service } from './feed-types';
import type { FeedFiles } from './read-archive';
import { readTable, readTableById, type Row } from './read-table';

function parseService(row: Row, id: string): Service {
  const startDate = row.readRequired('start_date', DATE);
  const endDate = row.readRequired('end_date', DATE);
  if (endDate < startDate)
    throw row.createError(`end_date ${endDate} is before start_date ${startDate}.`);
  const weekdays = WEEKDAY_NAMES.flatMap((column, index) =>
    row.readRequired(column, WEEKDAY_FLAG) ? [index + 1] : [],
  );
  const weekly = weekdays.length > 0 ? { startDate, endDate, weekdays } : undefined;
  return { id, weekly, exceptions: new Map() };
}

export function readServices(files: FeedFiles): Map<string, Service> {
  const services = readTableById(
    files,
    {
      name: 'calendar',
      requiredColumns: ['service_id', ...WEEKDAY_NAMES, 'start_date', 'end_date'],
      isOptional: true,
    },
    parseService,
  );

  function addException(row: Row): void {
    const id = row.readRequired('service_id', ID);
    const date = row.readRequired('date', DATE);
    const isRunning = row.readRequired('exception_type', EXCEPTION_TYPE);
    const service: Service = services.get(id) ?? { id, exceptions: new Map() };
    if (service.exceptions.get(date) === !isRunning) {
      throw row.createError(`service "${id}" is both added and removed on ${date}.`);
    }
    service.exceptions.set(date, isRunning);
    services.set(id, service);
  }

  readTable(
    files,
    {
      name: 'calendar_dates',
      requiredColumns: ['service_id', 'date', 'exception_type'],
      isOptional: true,
    },
    addException,
  );
  if (services.size === 0)
    throw new InputError('The zip needs rows in calendar.txt or calendar_dates.txt.');
  return services;
}
