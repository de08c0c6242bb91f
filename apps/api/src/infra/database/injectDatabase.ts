import { Inject } from "@nestjs/common";

export const DATABASE = Symbol("Database");

export const InjectDatabase = () => Inject(DATABASE);
