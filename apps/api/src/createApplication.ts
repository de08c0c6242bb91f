import "reflect-metadata";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.ts";
import type { ApplicationDependencies } from "./infra/dependencies.module.ts";
import { createHttpAdapter } from "./infra/http/httpAdapter.ts";
import { createNestLogger, type LogStream } from "./infra/http/logging.ts";
import { OpenApiService } from "./modules/openApi/openApi.service.ts";

export interface ApplicationOptions extends ApplicationDependencies {
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/**
 * Returns the application before its routes are registered, so that the entry point can add hooks.
 * Closing the application leaves the database open.
 */
export async function createApplication({
  logStream,
  ...dependencies
}: ApplicationOptions): Promise<NestFastifyApplication> {
  const adapter = await createHttpAdapter(
    dependencies.configuration,
    logStream,
  );
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies),
    adapter,
    {
      logger: createNestLogger(adapter.getInstance().log),
      abortOnError: false,
      // Fastify's own JSON parser stays; Nest's would add URL-encoded forms.
      bodyParser: false,
    },
  );

  application.useSecurityHeaders({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // These concern HTML documents and browser plug-ins, which the API does not serve.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  application.get(OpenApiService).setApplication(application);
  return application;
}
