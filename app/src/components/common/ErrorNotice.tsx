import { useFormat } from '../../hooks/useFormat';
import type { ApiError } from '../../services/api/ApiError';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: ApiError | undefined;
}

export function ErrorNotice({ error }: ErrorNoticeProps) {
  const format = useFormat();
  return error ? <Notice tone="failure" message={format.error(error)} /> : null;
}
