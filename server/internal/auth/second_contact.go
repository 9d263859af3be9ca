package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

var (
	errContactAlreadySet = apperror.New(apperror.Conflict, "contact_already_set", "the account already has a contact of this type")
	errContactUnchanged  = apperror.New(apperror.Conflict, "contact_unchanged", "the account already signs in with this contact")
	errContactInUse      = apperror.New(apperror.Conflict, "contact_in_use", "another account signs in with this contact")
)

// ContactCodeRequest asks for a code that proves access to a new contact.
type ContactCodeRequest struct {
	Contact
	ShouldReplace bool `json:"shouldReplace,omitempty" doc:"Replaces the account's contact of the same type, if it has one"`
}

// AddContactRequest adds the email address or phone number that received Code.
type AddContactRequest struct {
	ContactCodeRequest
	Code string `json:"code" maxLength:"64"`
}

// buildContactPurpose includes userID, so that no other account can use the code.
func buildContactPurpose(userID uuid.UUID) CodePurpose {
	return CodePurpose{Name: "add_contact:" + userID.String(), Action: "add these details to your account"}
}

// RequestContactCode sends a code to the new contact. Its result is the same whether or not another account has it.
func (s *Service) RequestContactCode(ctx context.Context, userID uuid.UUID, request ContactCodeRequest) (RequestCodeResponse, error) {
	destination, err := request.ParseDestination()
	if err != nil {
		return RequestCodeResponse{}, err
	}
	current, err := s.GetCurrentUser(ctx, userID)
	if err != nil {
		return RequestCodeResponse{}, err
	}
	existing := current.getContactOfType(destination)
	if existing != nil && !request.ShouldReplace {
		return RequestCodeResponse{}, errContactAlreadySet
	}
	if existing != nil && *existing == string(destination) {
		return RequestCodeResponse{}, errContactUnchanged
	}
	err = s.SendCode(ctx, destination, buildContactPurpose(userID))
	return RequestCodeResponse{RetryAfterSeconds: int(resendInterval.Seconds())}, err
}

// AddContact lets userID sign in with a new contact. With request.ShouldReplace, it notifies the contact that it replaces.
func (s *Service) AddContact(ctx context.Context, userID uuid.UUID, request AddContactRequest) (CurrentUser, error) {
	destination, err := request.ParseDestination()
	if err != nil {
		return CurrentUser{}, err
	}
	current, err := s.GetCurrentUser(ctx, userID)
	if err != nil {
		return CurrentUser{}, err
	}
	existing := current.getContactOfType(destination)
	if existing != nil && *existing == string(destination) {
		return current, nil
	}
	err = s.ConsumeCode(ctx, destination, buildContactPurpose(userID), request.Code, func(tx *gorm.DB, _ model.SignInCode) error {
		if existing != nil {
			if !request.ShouldReplace {
				return errContactAlreadySet
			}
			database.AfterCommit(tx, func(ctx context.Context) { s.notifyReplacedContact(ctx, userID, Destination(*existing)) })
		}
		return setContact(tx, userID, existing, destination)
	})
	if err != nil {
		return CurrentUser{}, err
	}
	return s.GetCurrentUser(ctx, userID)
}

// DeleteUserCodes deletes the codes that were sent to user, and those that user requested for a new contact.
func DeleteUserCodes(tx *gorm.DB, user model.User) error {
	err := tx.Delete(&model.SignInCode{}, "destination = ? OR destination = ? OR purpose = ?",
		user.Email, user.Phone, buildContactPurpose(user.ID).Name).Error
	if err != nil {
		return fmt.Errorf("delete codes of user %s: %w", user.ID, err)
	}
	return nil
}

func (u CurrentUser) getContactOfType(destination Destination) *string {
	if destination.IsEmail() {
		return u.Email
	}
	return u.Phone
}

// notifyReplacedContact only logs a failure, because a contact is often replaced after it stopped working.
func (s *Service) notifyReplacedContact(ctx context.Context, userID uuid.UUID, replaced Destination) {
	subject := "Your Highbeam sign-in details changed"
	body := subject + ", so you can no longer get a code for your account here. If this wasn't you, contact " + s.config.OperatorContact
	if err := s.deliverMessage(ctx, replaced, subject, body); err != nil {
		s.logger.WarnContext(ctx, "notify replaced contact", "userID", userID, "error", err)
	}
}

// setContact stores destination, unless a concurrent request has changed the column from previous.
func setContact(tx *gorm.DB, userID uuid.UUID, previous *string, destination Destination) error {
	column := destination.GetColumn()
	result := tx.Model(&model.User{}).Where("id = ? AND deleted_at IS NULL AND "+column+" IS NOT DISTINCT FROM ?", userID, previous).
		Update(column, string(destination))
	switch {
	case database.IsConstraintViolation(result.Error, "users_"+column+"_key"):
		return errContactInUse
	case result.Error != nil:
		return fmt.Errorf("set %s of user %s: %w", column, userID, result.Error)
	case result.RowsAffected == 0:
		return errContactAlreadySet
	}
	return nil
}
