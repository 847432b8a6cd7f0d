import { ResNetEmbedder } from './features/suggestions/embeddings/ResNetEmbedder';
import { PhotoSuggestionService } from './features/suggestions/PhotoSuggestionService';
import { runServerProcess } from './runServerProcess';

void runServerProcess(
  context =>
    new PhotoSuggestionService(context, new ResNetEmbedder(context.logger)),
);
