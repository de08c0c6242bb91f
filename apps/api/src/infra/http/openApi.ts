import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { ERROR_CODES } from "@novosel/domain";
import { z } from "zod";

const errorBodySchema = z.object({
  error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }),
});

export function serveOpenApiDocument(application: INestApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle("Novosel API")
    .setVersion("1")
    .addBearerAuth()
    .addGlobalResponse({
      status: "default",
      description: "An error",
      standardSchema: errorBodySchema,
    })
    .build();

  SwaggerModule.setup(
    "openapi",
    application,
    () => SwaggerModule.createDocument(application, baseDocument),
    { ui: false, raw: ["json"], jsonDocumentUrl: "openapi.json" },
  );
}
