import { wageAreaCalls } from '@guard/core/api/wageAreas';
import { allPagesQuery, api, mutation, query, type Tag } from '../api';

const CHANGED: Tag[] = ['WageAreas', 'Timesheets'];

export const wageAreasApi = api.injectEndpoints({
  endpoints: build => ({
    wageAreas: allPagesQuery(build, wageAreaCalls.list, ['WageAreas']),
    wageEffect: query(build, wageAreaCalls.effect),
    addWageArea: mutation(build, wageAreaCalls.create, CHANGED),
    changeWageArea: mutation(build, wageAreaCalls.update, CHANGED),
    removeWageArea: mutation(build, wageAreaCalls.remove, CHANGED),
  }),
});
