import { TEST_LOGINS, TEST_PASSWORD } from "@novosel/dev-fixtures/testLogins";

export function LoginPanel() {
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        Password <code>{TEST_PASSWORD}</code>
      </p>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <p key={email}>
          <code>{email}</code>
          <small>{description}</small>
        </p>
      ))}
    </section>
  );
}
