// Plain JavaScript, because a worker thread does not inherit the main thread's TypeScript loader.
import { register } from 'tsx/esm/api';

register();
const { handleTaskRequest } = await import('./handleTaskRequest.ts');

export default handleTaskRequest;
