export async function up(knex) {
  await knex.schema.createTable("handoffs", (table) => {
    table.uuid("id").primary();
    table.uuid("user_id").notNullable().references("users.id");
    table.uuid("job_id").notNullable().index().comment("No foreign key: an unassigned job is created at commit.");
    table.json("manifest").notNullable();
    table.text("manifest_sha256").notNullable();
    table.json("receipt").comment("Null until the handoff is committed.");
    table.timestamp("opened_at").notNullable().defaultTo(knex.fn.now());
  });
  await knex.schema.createTable("handoff_files", (table) => {
    table.uuid("handoff_id").notNullable().references("handoffs.id");
    table.text("key").notNullable();
    table.integer("bytes").notNullable();
    table.text("sha256").notNullable();
    table.boolean("is_received").notNullable().defaultTo(false);
    table.primary(["handoff_id", "key"]);
  });
  await knex.schema.createTable("areas", (table) => {
    table.uuid("id").primary();
    table.uuid("job_id").notNullable().references("jobs.id").index();
    table.uuid("handoff_id").notNullable().references("handoffs.id");
    table.text("name").notNullable();
    table.integer("level").notNullable();
    table
      .uuid("planned_room_id")
      .comment("No foreign key: the coordinator may remove the room while the phone is offline.");
    table.uuid("frame_id").notNullable();
    table.integer("coverage_pct").notNullable();
    table.timestamp("created_at").notNullable();
    table.json("components").notNullable();
    table.json("assets").notNullable();
    table.json("warnings").notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable("areas").dropTable("handoff_files").dropTable("handoffs");
}
