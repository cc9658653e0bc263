export async function up(knex) {
  await knex.schema.createTable("users", (table) => {
    table.uuid("id").primary().defaultTo(knex.fn.uuid());
    table.text("email").notNullable().unique();
    table.text("display_name").notNullable();
    table.enum("role", ["auditor", "coordinator"]).notNullable();
    table.text("password_hash").comment("Null until an invited user sets a password.");
    table.boolean("is_disabled").notNullable().defaultTo(false);
    table.timestamp("created_at").notNullable().defaultTo(knex.fn.now());
  });
  await knex.schema.createTable("tokens", (table) => {
    table.text("hash").primary();
    table.enum("kind", ["access", "refresh", "dashboard", "reset", "invite"]).notNullable();
    table.uuid("user_id").notNullable().references("users.id").onDelete("cascade").index();
    table.text("parent_hash").references("tokens.hash").onDelete("cascade").index();
    table.timestamp("expires_at").notNullable();
  });
  // The column order is the one that rate-limiter-flexible inserts in.
  await knex.schema.createTable("rate_limits", (table) => {
    table.string("key").primary();
    table.integer("points").notNullable().defaultTo(0);
    table.bigInteger("expire");
  });
}

export async function down(knex) {
  await knex.schema.dropTable("rate_limits").dropTable("tokens").dropTable("users");
}
