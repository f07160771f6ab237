import type { AnswerOf, CheckedInputOf, RouteTable } from "@isego/contract";
import type { FakeState, MemberRow } from "./state";

export interface Call {
  state: FakeState;
  token: string;
  viewer: MemberRow;
}

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    call: Table[Name]["access"] extends "anyone" ? Pick<Call, "state"> : Call,
    input: CheckedInputOf<Table[Name]>,
  ) => AnswerOf<Table[Name]>;
};
