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
	errContactInUse      = apperror.New(apperror.Conflict, "contact_in_use", "another account signs in with this contact")
)

// ContactCodeRequest asks for a code that proves access to a second contact.
type ContactCodeRequest struct {
	Contact
}

// AddContactRequest adds the email address or phone number that received Code.
type AddContactRequest struct {
	Contact
	Code string `json:"code" maxLength:"64"`
}

// buildContactPurpose includes userID, so that no other account can use the code.
func buildContactPurpose(userID uuid.UUID) CodePurpose {
	return CodePurpose{Name: "add_contact:" + userID.String(), Action: "add these details to your account"}
}

// RequestContactCode sends a code to contact. Its result is the same whether or not another account has contact.
func (s *Service) RequestContactCode(ctx context.Context, userID uuid.UUID, contact Contact) (RequestCodeResponse, error) {
	destination, err := contact.ParseDestination()
	if err != nil {
		return RequestCodeResponse{}, err
	}
	current, err := s.GetCurrentUser(ctx, userID)
	if err != nil {
		return RequestCodeResponse{}, err
	}
	if current.getContactOfType(destination) != nil {
		return RequestCodeResponse{}, errContactAlreadySet
	}
	err = s.SendCode(ctx, destination, buildContactPurpose(userID))
	return RequestCodeResponse{RetryAfterSeconds: int(resendInterval.Seconds())}, err
}

// AddContact lets userID sign in with a second contact. It never replaces one, so a stolen session cannot lock the owner out.
func (s *Service) AddContact(ctx context.Context, userID uuid.UUID, request AddContactRequest) (CurrentUser, error) {
	destination, err := request.ParseDestination()
	if err != nil {
		return CurrentUser{}, err
	}
	current, err := s.GetCurrentUser(ctx, userID)
	if err != nil {
		return CurrentUser{}, err
	}
	if existing := current.getContactOfType(destination); existing != nil && *existing == string(destination) {
		return current, nil
	}
	err = s.ConsumeCode(ctx, destination, buildContactPurpose(userID), request.Code, func(tx *gorm.DB, _ model.SignInCode) error {
		return setContact(tx, userID, destination)
	})
	if err != nil {
		return CurrentUser{}, err
	}
	return s.GetCurrentUser(ctx, userID)
}

// DeleteUserCodes deletes the codes that were sent to user, and those that user requested for a second contact.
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

func setContact(tx *gorm.DB, userID uuid.UUID, destination Destination) error {
	column := destination.GetColumn()
	result := tx.Model(&model.User{}).Where("id = ? AND deleted_at IS NULL AND "+column+" IS NULL", userID).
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
