use anyhow::ensure;
use clap::{Args, Subcommand};
use uuid::Uuid;

use super::editors::{Password, create_editor, delete_editor, set_password};
use crate::{
    database::{self, DatabaseConfig},
    input::EmailAddress,
};

/// Crockford's base 32, which omits the letters that resemble digits.
const PASSWORD_ALPHABET: &[u8; 32] = b"0123456789abcdefghjkmnpqrstvwxyz";
const PASSWORD_GROUP_LENGTH: usize = 4;

#[derive(Subcommand)]
pub enum Command {
    /// Create a back-office account and print its password
    CreateEditor(EditorOptions),
    /// Print a new password for an editor and end their sessions
    ResetPassword(EditorOptions),
    /// Delete a back-office account and end its sessions
    DeleteEditor(EditorOptions),
}

#[derive(Args)]
pub struct EditorOptions {
    /// Address with which the editor signs in
    email: EmailAddress,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run_command(command: Command) -> anyhow::Result<()> {
    let (Command::CreateEditor(options) | Command::ResetPassword(options) | Command::DeleteEditor(options)) = &command;
    let email = &options.email;
    let pool = database::connect_and_migrate(&options.database).await?;
    match command {
        Command::CreateEditor(_) => {
            let password = generate_password();
            ensure!(create_editor(&pool, email, &password).await?, "editor {email} already exists; use reset-password");
            println!("Created {email}\nPassword: {password}");
        }
        Command::ResetPassword(_) => {
            let password = generate_password();
            ensure!(set_password(&pool, email, &password).await?.is_some(), "editor {email} does not exist");
            println!("Ended the sessions of {email}\nPassword: {password}");
        }
        Command::DeleteEditor(_) => {
            ensure!(delete_editor(&pool, email).await?, "editor {email} does not exist");
            println!("Deleted {email}");
        }
    }
    Ok(())
}

/// A password given as an argument would stay in the shell's history. This one has 79 random bits.
fn generate_password() -> Password {
    let random_bytes = Uuid::new_v4().into_bytes();
    let characters = random_bytes.map(|byte| char::from(PASSWORD_ALPHABET[usize::from(byte) % 32]));
    let groups: Vec<String> = characters.chunks(PASSWORD_GROUP_LENGTH).map(String::from_iter).collect();
    groups.join("-").parse().expect("a generated password has 19 characters")
}
