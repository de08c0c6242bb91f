import { type INestApplication, Injectable } from "@nestjs/common";
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from "@nestjs/swagger";
import { ERROR_CODES } from "@novosel/domain";
import assert from "node:assert";
import { z } from "zod";

const errorBodySchema = z.object({
  error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }),
});

@Injectable()
export class OpenApiService {
  private application?: INestApplication;
  private document?: OpenAPIObject;

  /** The generator scans the application, which Nest cannot inject. */
  setApplication(application: INestApplication): void {
    this.application = application;
  }

  getDocument(): OpenAPIObject {
    assert(this.application, "setApplication has not been called");
    this.document ??= SwaggerModule.createDocument(
      this.application,
      buildBaseDocument(),
    );
    return this.document;
  }
}

function buildBaseDocument() {
  return new DocumentBuilder()
    .setTitle("Novosel API")
    .setVersion("1")
    .addBearerAuth()
    .addGlobalResponse({
      status: "default",
      description: "An error",
      standardSchema: errorBodySchema,
    })
    .build();
}
