import { runServerProcess } from '@kulis/server/src/runServerProcess';

import { StubSuggestionService } from './StubSuggestionService';

void runServerProcess(({ pool }) => {
  const suggestionService = new StubSuggestionService(pool);
  suggestionService.isFailing = process.env.SUGGESTIONS === 'failing';
  return suggestionService;
});
