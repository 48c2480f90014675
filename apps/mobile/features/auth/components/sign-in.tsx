import { useState } from "react";

import type { ReplyOf, requestCode } from "@tagalong/contract";

import { CodeStep } from "./code-step";
import { IdentifierStep } from "./identifier-step";

export function SignIn() {
  const [typed, setTyped] = useState("");
  const [sent, setSent] = useState<ReplyOf<typeof requestCode>>();
  if (sent) return <CodeStep {...sent} onBack={() => setSent(undefined)} />;
  return (
    <IdentifierStep
      initial={typed}
      onSent={(identifier, reply) => {
        setTyped(identifier);
        setSent(reply);
      }}
    />
  );
}
