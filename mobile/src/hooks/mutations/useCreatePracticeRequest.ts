import { useMutation } from '@tanstack/react-query';
import type { PracticeRequestBody } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { ApiError } from '../../services/api/apiError';

export function useCreatePracticeRequest() {
  const api = useApi();
  return useMutation({
    async mutationFn(body: PracticeRequestBody) {
      const { route, ...practiceRequest } = await api.createPracticeRequest(body);
      if (!route)
        throw new ApiError('route_not_built', `Practice request has no route in state ${practiceRequest.state}`);
      return { ...practiceRequest, route };
    },
  });
}
