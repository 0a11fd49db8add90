import { baseApi, defineCallable } from './baseApi';

/** The rates slice stores every result. */
export const ratesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRates: build.query(defineCallable('getRates')),
  }),
});

export const { useGetRatesQuery } = ratesApi;
