import { STATUS_CODES } from 'node:http';
import { ApiError, type Problem } from '@handrail/contract';
import type { FastifyReply } from 'fastify';
import { FleetError, type FleetErrorCode } from '../../fleet/FleetError';
import { isConnectionFailure } from '../database/isConnectionFailure';
import { RateLimitError } from './rateLimit';

const fleetProblems: Record<FleetErrorCode, [status: number, code: string, detail: string]> = {
  unreachable: [503, 'fleetUnreachable', "The workspace can't reach MeshCentral"],
  deviceOffline: [409, 'deviceOffline', 'The device is offline'],
  consentDenied: [409, 'consentDenied', "The device's user declined"],
  unsupported: [409, 'unsupported', "This device doesn't support that"],
  refused: [502, 'fleetRefused', "MeshCentral refused the workspace's service account"],
  malformedResponse: [502, 'deviceResponseMalformed', "The device's answer couldn't be read"],
  timeout: [504, 'deviceTimeout', "The device didn't answer in time"],
};

/** The part of a request that Fastify's own refusal concerns, where that is not the body. */
const fieldsByFastifyCode: Record<string, string> = {
  FST_ERR_BAD_URL: 'url',
  FST_ERR_MAX_PARAM_LENGTH: 'url',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'content-type',
};

function convertToApiError(error: Error & { statusCode?: number; code?: string }): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof FleetError) return new ApiError(...fleetProblems[error.code]);
  if (error.statusCode && error.statusCode < 500) {
    const { statusCode, code = '', message } = error;
    return new ApiError(statusCode, 'invalidRequest', message, [
      { field: fieldsByFastifyCode[code] ?? 'body', message },
    ]);
  }
  if (isConnectionFailure(error)) {
    return new ApiError(
      503,
      'databaseUnavailable',
      "The workspace can't reach its database. Try again shortly.",
    );
  }
  return new ApiError(500, 'internalError', 'Something went wrong on the workspace server');
}

export function sendProblem(reply: FastifyReply, error: Error): void {
  const { status, code, message, errors } = convertToApiError(error);
  if (status === 500 || code === 'databaseUnavailable') reply.log.error({ err: error }, 'Request failed');
  if (error instanceof RateLimitError) void reply.header('Retry-After', error.retryAfterSeconds);
  const problem: Problem = { title: STATUS_CODES[status] ?? code, status, code, detail: message, errors };
  void reply.code(status).type('application/problem+json').send(problem);
}
