const STATUSES = ["assigned", "confirmed", "in_progress", "uploaded", "completed", "mismatch", "cancelled"];

export async function up(knex) {
  await knex.schema.createTable("jobs", (table) => {
    table.uuid("id").primary().defaultTo(knex.fn.uuid());
    table.uuid("user_id").notNullable().references("users.id").index();
    table.boolean("is_assigned").notNullable();
    table.text("address_label").notNullable();
    table.text("search_text").notNullable().comment("Address and auditor name, without case or diacritics.");
    table.text("notes").notNullable().defaultTo("");
    table.enum("status", STATUSES).notNullable();
    table.text("mismatch_note");
    table.json("design_temperature");
    table.integer("revision").notNullable().defaultTo(1);
    table.timestamp("updated_at").notNullable().defaultTo(knex.fn.now());
    table.index(["updated_at", "id"]);
    table.index(["status", "updated_at", "id"]);
  });
  await knex.schema.createTable("planned_rooms", (table) => {
    table.uuid("id").primary();
    table.uuid("job_id").notNullable().references("jobs.id").index();
    table.text("name").notNullable();
    table.integer("position").notNullable();
  });
  await knex.schema.createTable("job_actions", (table) => {
    table.uuid("job_id").notNullable().references("jobs.id");
    table.uuid("action_id").notNullable();
    table.text("type").notNullable();
    table.timestamp("applied_at").notNullable().defaultTo(knex.fn.now());
    table.primary(["job_id", "action_id"]);
  });
}

export async function down(knex) {
  await knex.schema.dropTable("job_actions").dropTable("planned_rooms").dropTable("jobs");
}
