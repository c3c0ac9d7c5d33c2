import moment from 'moment';

/** The phone's own calendar date, as `YYYY-MM-DD`. */
export const localDate = (time: number) => moment(time).format(moment.HTML5_FMT.DATE);

/** The time at which a local date begins. */
export const startOfDate = (date: string) => moment(date, moment.HTML5_FMT.DATE).valueOf();

export const isoTime = (time: number) => new Date(time).toISOString();

/** False if either time is unknown. */
export const isLater = (time: string | null | undefined, than: string | null | undefined) =>
  Date.parse(time ?? '') > Date.parse(than ?? '');
