import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, createResponseError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

/** Returns the absolute address of a server path such as `/privacy`. */
export function getServerUrl(path: string): string {
  return http.getUri({ url: path });
}

/** Sends one request. It rejects with an ApiError, or with axios's error after an abort. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await http.request<Body>(config);
    return response.data;
  } catch (error) {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) {
      throw error;
    }
    throw error.response
      ? createResponseError(error.response.status, error.response.data)
      : new ApiError('offline');
  }
}
