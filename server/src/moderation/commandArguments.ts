import {Argument, InvalidArgumentError, Option} from 'commander';
import {z} from 'zod';

// A time without an offset would be read in the time zone of the moderator's computer.
const timeSchema = z.union([z.iso.date(), z.iso.datetime({offset: true})]);

function parseTime(text: string): Date {
  if (!timeSchema.safeParse(text).success) {
    throw new InvalidArgumentError(
      'Expected a UTC date such as 2027-01-31, or a time such as 2027-01-31T09:30:00+11:00.',
    );
  }
  return new Date(text);
}

function parseRestroomId(text: string): string {
  if (!z.guid().safeParse(text).success) {
    throw new InvalidArgumentError('Expected the UUID of a restroom.');
  }
  return text;
}

export function createSinceOption(): Option {
  return new Option(
    '--since <time>',
    'ISO 8601 date, or time with an offset',
  ).argParser(parseTime);
}

export function createIdArgument(name = 'id'): Argument {
  return new Argument(`<${name}>`).argParser(parseRestroomId);
}
