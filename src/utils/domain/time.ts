import moment from 'moment';

/** The phone's own calendar date, as `YYYY-MM-DD`. */
export const localDate = (time: number) => moment(time).format(moment.HTML5_FMT.DATE);

export const isoTime = (time: number) => new Date(time).toISOString();
