import { holidayCalls } from '@guard/core/api/holidays';
import { allPagesQuery, api, mutation, query } from '../api';

export const holidaysApi = api.injectEndpoints({
  endpoints: build => ({
    holidays: allPagesQuery(build, holidayCalls.list, ['Holidays']),
    holidayYear: query(build, holidayCalls.year, ['Holidays']),
    addHoliday: mutation(build, holidayCalls.create, ['Holidays']),
    changeHoliday: mutation(build, holidayCalls.update, ['Holidays']),
    removeHoliday: mutation(build, holidayCalls.remove, ['Holidays']),
  }),
});
